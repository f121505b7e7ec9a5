export {
  axleFigures,
  loadFigures,
  NO_AXLE_ESTIMATE,
  offCentre,
  type Figure,
  type LoadFigure,
} from './figures';
export { drawHeldPile, heldFigures, rectOf } from './held-pile';
export { drawKey } from './key';
export { bookingLine, driverNotes, formatOverhang, gearNeeded, tieDownsNote } from './load-notes';
export { drawForPaper } from './paper';
export { READING_SIZE } from './shapes';
export type { Drawing, Palette, Rect, Shape, Span, ViewOptions } from './shapes';
export { drawSideView } from './side-view';
export { bearingPressure, surveyFigures } from './survey';
export { drawingToSvg, SVG_STYLE } from './svg';
export { textWidth, WIDEST_LETTER } from './text-width';
export { drawOverview, drawThumbnail } from './thumbnail';
export { drawTopView, type TopView } from './top-view';
export {
  handlingOf,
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
