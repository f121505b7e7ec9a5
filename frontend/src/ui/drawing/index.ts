export { DeckThumbnail } from './deck-thumbnail';
export { DeckView } from './deck-view';
export { DragHandle } from './drag-handle';
export { DrawingSvg } from './drawing-svg';
export { PieceLocator } from './piece-locator';
