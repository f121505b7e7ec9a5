export { SpecSheetScreen as default } from '@/features/fleet/spec-sheet-screen';
