import type { Units } from '../model';

/** What a shape means. The screen and paper each give every role an ink. */
export type Role =
  | 'rig'
  | 'glass'
  | 'wheel'
  | 'hub'
  | 'deck'
  | 'hold'
  | 'ground'
  | 'water'
  | 'waterline'
  | 'crib'
  | 'leveller'
  | 'frontEnd'
  | 'piece'
  | 'stackedPiece'
  | 'otherTier'
  | 'selectedPiece'
  | 'selectedEdge'
  | 'faultyPiece'
  | 'faultyEdge'
  | 'guide'
  | 'excess'
  | 'selectedExcess'
  | 'limit'
  | 'dimension'
  | 'leader'
  | 'band'
  | 'cgDisc'
  | 'cgQuarters'
  | 'backing'
  | 'window'
  | 'heading'
  | 'note'
  | 'figure'
  | 'limitNote'
  | 'number'
  | 'mark'
  | 'selectedText';

export interface Ink {
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: string;
  bold?: boolean;
}
export type Palette = Record<Role, Ink>;

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface PathShape {
  kind: 'path';
  role: Role;
  /** SVG path data. */
  d: string;
}

export interface TextShape {
  kind: 'text';
  role: Role;
  text: string;
  anchor: 'start' | 'middle' | 'end';
  x: number;
  baseline: number;
  /** The room that the text takes. */
  bounds: Rect;
}

export type Shape = PathShape | TextShape;

/** Where a piece, or the number that points to it, is drawn. */
export interface Target {
  key: string;
  bounds: Rect;
}

/** A picture in output pixels, so that text keeps its size at any zoom. Shapes are in painting order. */
export interface Drawing {
  width: number;
  height: number;
  fontSize: number;
  /** What the picture shows, for those who cannot see it. */
  description: string;
  shapes: Shape[];
  targets: Target[];
  /** The keys of pieces in view whose numbers found no room. */
  unnumbered: string[];
}

/** A stretch of the vehicle, in inches from the front of its deck. */
export interface Span {
  fromIn: number;
  toIn: number;
}

export interface ViewOptions {
  units: Units;
  width: number;
  /** The stretch that fills the width; the whole vehicle by default. */
  span?: Span;
  /** Shows this tier alone, with the others in outline. */
  tier?: number | null;
  selectedKey?: string | null;
  /** Writes a truck's estimated axle weights and their limits under its wheels. */
  withAxleWeights?: boolean;
  /** For a side view that stands under a top view, and can share its scale. */
  withoutRuler?: boolean;
  fontSize?: number;
}

export const READING_SIZE = 12;
