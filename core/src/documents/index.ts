export { billsHtml, SHIPPING_LABELS } from './bills';
export { PAGE_MARGIN_PT } from './paper';
export { documentName, type Paperwork } from './paperwork';
export { planHtml } from './plan-document';
export {
  bargeParticulars,
  bargeSpecSheetHtml,
  draftTable,
  draftTableTitle,
  markEstimate,
} from './spec-sheet';
export { planWorkbook } from './workbook';
export { XLSX_MIME_TYPE } from './xlsx/write-xlsx';
