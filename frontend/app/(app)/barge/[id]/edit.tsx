export { BargeFormScreen as default } from '@/features/fleet/barge/barge-form-screen';
