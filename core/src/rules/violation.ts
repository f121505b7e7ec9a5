import type { UnitRef } from '../model';

/** Rules that no plan may break. */
export type FaultRule =
  | 'payload'
  | 'bargeTons'
  | 'bargeDraft'
  | 'lowWater'
  | 'bridge'
  | 'stability'
  | 'groups'
  | 'offDeck'
  | 'pastTail'
  | 'offSide'
  | 'door'
  | 'turned'
  | 'overlap'
  | 'unsupported'
  | 'cribbing'
  | 'notStackable'
  | 'topOnly'
  | 'bottomOnly'
  | 'sticksOut'
  | 'stackHeight'
  | 'crushes'
  | 'permitWidth'
  | 'permitHeight'
  | 'permitLength'
  | 'permitSpan'
  | 'permitGross'
  | 'noVehicle'
  | 'unknownPiece'
  | 'empty'
  | 'figuresChanged'
  | 'listedTwice'
  | 'notListed'
  | 'tooFewVehicles';

/** These never make a plan unsound, though Stack plans none that it can avoid. */
export type WarningRule =
  'lengthwise' | 'sideways' | 'driveAxles' | 'trailerAxles' | 'unsteady' | 'list' | 'trim';

/** A broken rule as data. `describeViolation` words it. */
export interface Violation<Rule extends FaultRule | WarningRule = FaultRule | WarningRule> {
  rule: Rule;
  /** The pieces to point at. Where one rests on another, the upper comes first. */
  units: UnitRef[];
  /** In the rule's own measure; both are 0 for a rule that has none. */
  value: number;
  limit: number;
}
export type Fault = Violation<FaultRule>;
export type Warning = Violation<WarningRule>;

export function violation<Rule extends FaultRule | WarningRule>(
  rule: Rule,
  boxes: readonly { placement: UnitRef }[] = [],
  value = 0,
  limit = 0,
): Violation<Rule> {
  const units = boxes.map(({ placement: { pieceId, unitNo } }) => ({ pieceId, unitNo }));
  return { rule, units, value, limit };
}
