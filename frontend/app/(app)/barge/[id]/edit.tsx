export { BargeFormScreen as default } from '@/features/fleet/barge-form-screen';
