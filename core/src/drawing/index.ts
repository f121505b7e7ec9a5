export { axleFigures, loadFigures, type LoadFigure } from './figures';
export { drawKey } from './key';
export { drawForPaper } from './paper';
export { READING_SIZE } from './shapes';
export type { Drawing, Palette, Shape, Span, ViewOptions } from './shapes';
export { drawSideView } from './side-view';
export { drawingToSvg } from './svg';
export { drawOverview, drawThumbnail } from './thumbnail';
export { drawTopView } from './top-view';
export {
  bridgeWarning,
  loadingRows,
  loadTitle,
  permitFlag,
  positionsNote,
  tierCount,
  vehicleLine,
  type LoadingRow,
} from './wording';
export {
  centreSpan,
  openingSpan,
  panSpan,
  pieceAt,
  spanLength,
  spanShowing,
  wholeSpan,
  zoomSpan,
} from './zoom';
