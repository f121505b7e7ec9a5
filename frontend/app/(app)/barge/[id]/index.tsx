export { BargeScreen as default } from '@/features/fleet/barge/barge-screen';
