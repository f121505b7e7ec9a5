import { Platform, StyleSheet } from 'react-native';

export const colors = {
  ground: '#07070F',
  card: '#0B0B18',
  /** Sheets, dialogs and toasts, which float above cards. */
  raised: '#121224',
  scrim: 'rgba(0,0,0,0.7)',
  border: 'rgba(0,255,136,0.15)',
  inputBorder: 'rgba(255,255,255,0.22)',
  divider: 'rgba(255,255,255,0.08)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255,255,255,0.7)',
  textDim: 'rgba(255,255,255,0.55)',
  accent: '#00FF88',
  warning: '#FFB84A',
  danger: '#FF4444',
  info: '#5CC8FF',
  glowTeal: '#00C2A8',
  glowWine: '#B0204F',
} as const;

/** What a colour means: `color` is for text and icons, on `fill` or on a card. */
export const tones = {
  accent: { color: colors.accent, fill: 'rgba(0,255,136,0.12)', border: 'rgba(0,255,136,0.5)' },
  warning: { color: colors.warning, fill: 'rgba(255,184,74,0.14)', border: 'rgba(255,184,74,0.5)' },
  // Lighter than `colors.danger`, which is under 4.5:1 on its own fill.
  danger: { color: '#FF7070', fill: 'rgba(255,68,68,0.14)', border: 'rgba(255,68,68,0.6)' },
  info: { color: colors.info, fill: 'rgba(92,200,255,0.14)', border: 'rgba(92,200,255,0.5)' },
  neutral: { color: '#D2D2DC', fill: 'rgba(255,255,255,0.06)', border: 'rgba(255,255,255,0.22)' },
} as const;
export type Tone = keyof typeof tones;

export const carrierTones = { barge: 'info', own: 'accent', broker: 'neutral' } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { row: 12, card: 16, sheet: 24, round: 999 } as const;

export const sizes = {
  target: 44,
  wideFrom: 900,
  /** The smallest phones. */
  narrowBelow: 360,
  /** A phone on its side. */
  shortBelow: 480,
  listPane: 380,
  column: 840,
  sheet: 640,
} as const;

/** For SVG text, which is serif in a browser unless told otherwise. */
export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export const textStyles = StyleSheet.create({
  pageTitle: { color: colors.text, fontSize: 26, fontWeight: '800', letterSpacing: -0.5 },
  hero: { color: colors.text, fontSize: 22, fontWeight: '800', letterSpacing: -0.3 },
  figure: { color: colors.text, fontSize: 18, fontWeight: '800', fontVariant: ['tabular-nums'] },
  rowTitle: { color: colors.text, fontSize: 15, fontWeight: '700' },
  body: { color: colors.text, fontSize: 14, lineHeight: 20 },
  strong: { color: colors.text, fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { color: colors.textSecondary, fontSize: 12, lineHeight: 17 },
  caption: { color: colors.textDim, fontSize: 12, lineHeight: 17 },
  label: { color: colors.textSecondary, fontSize: 12, fontWeight: '700' },
  section: {
    color: colors.textSecondary,
    fontSize: 12,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
