export {
  fieldGrid,
  heading,
  note,
  notice,
  picture,
  together,
  type Block,
  type Field,
  type Flow,
} from './blocks';
export { paperDocument, sheet, type Sheet, type Stationery } from './document';
export { CONTENT_WIDTH_PX, PAGE_MARGIN_PT } from './style';
export { ruledTable, type Column } from './table';
