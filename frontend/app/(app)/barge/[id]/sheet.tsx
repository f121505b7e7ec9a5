export { SpecSheetScreen as default } from '@/features/fleet/barge/spec-sheet-screen';
