export { DeckThumbnail } from './deck-thumbnail';
