export { DeckThumbnail } from './deck-thumbnail';
export { DeckView } from './deck-view';
export { PieceLocator } from './piece-locator';
