export { PAGE_MARGIN_PT } from './paper-style';
export { bargeParticulars, bargeSpecSheetHtml, tonsByDraft, type DraftRow } from './spec-sheet';
