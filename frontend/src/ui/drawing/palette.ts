import type { Palette } from '@truckload/core/drawing';

import { colors, tones } from '../theme';

const STEEL = '#8A8FA8';
const DARK_STEEL = '#555A73';

/** Piece fills are opaque, so that a nearer piece hides a farther one, and dark enough for white text. */
export const SCREEN_PALETTE: Palette = {
  rig: { fill: '#1E2033', stroke: DARK_STEEL },
  glass: { fill: '#27465E' },
  wheel: { fill: colors.ground, stroke: STEEL },
  hub: { fill: DARK_STEEL },
  deck: { fill: '#3B3F58', stroke: STEEL },
  hold: { fill: '#13152A', stroke: STEEL },
  ground: { stroke: DARK_STEEL },
  water: { fill: tones.info.fill },
  waterline: { stroke: colors.info },
  crib: { fill: '#D9A66B' },
  leveller: { fill: '#27465E', stroke: colors.info },
  frontEnd: { fill: colors.text, stroke: colors.ground, strokeWidth: 0.5 },
  piece: { fill: '#0A3B2C', stroke: '#00D070' },
  stackedPiece: { fill: '#14694B', stroke: '#8DFFCB' },
  otherTier: { stroke: DARK_STEEL, strokeWidth: 0.75 },
  selectedPiece: { fill: colors.accent, stroke: colors.text, strokeWidth: 2 },
  selectedEdge: { stroke: colors.text, strokeWidth: 2 },
  faultyPiece: { fill: 'rgba(255,68,68,0.6)', stroke: tones.danger.color, strokeWidth: 1.5 },
  faultyEdge: { stroke: colors.danger, strokeWidth: 2.5 },
  guide: { stroke: colors.info, dash: '4 3' },
  excess: { fill: '#6B4310', stroke: colors.warning },
  selectedExcess: { fill: colors.warning, stroke: colors.text, strokeWidth: 2 },
  limit: { stroke: colors.warning, dash: '6 4' },
  dimension: { stroke: STEEL },
  leader: { stroke: colors.textSecondary, strokeWidth: 0.75 },
  band: { fill: 'rgba(0,255,136,0.5)' },
  cgDisc: { fill: colors.text, stroke: colors.ground },
  cgQuarters: { fill: colors.ground },
  backing: { fill: 'rgba(11,11,24,0.8)' },
  window: { fill: 'rgba(255,255,255,0.1)', stroke: colors.text, strokeWidth: 1.5 },
  heading: { fill: colors.textSecondary, bold: true },
  note: { fill: colors.textDim },
  figure: { fill: colors.text },
  limitNote: { fill: colors.warning, bold: true },
  number: { fill: colors.text, bold: true },
  mark: { fill: colors.text },
  selectedText: { fill: colors.ground, bold: true },
};
