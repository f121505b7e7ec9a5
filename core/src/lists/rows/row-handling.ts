import type { Piece } from '../../model';
import { rulesIn, type StatedRules, tierIn } from '../figures/handling-words';
import { readYesNo } from '../figures/yes-no';
import { type Cell, cellAt, type SheetRow, textAt } from '../sheet';
import type { Layout } from './row-cells';

export interface RowHandling {
  traits: Pick<Piece, 'stackable' | 'included' | 'tier' | 'mayTurn' | 'cribbed' | 'group'>;
  /** A field whose cell says something that was not understood. */
  unclear: 'stackable' | 'tier' | 'mayTurn' | 'cribbed' | null;
}

const NOT_APPLICABLE = /^(-|–|n\/a)$/i;
const ANY_TIER = /^(any|either|both|none|no|-|–|n\/a)$/i;
const RULE_COLUMNS = ['stackable', 'tier', 'mayTurn', 'cribbed', 'remarks'] as const;

/** A cell that says "Stackable" means so under any heading. Undefined for a word that is neither yes nor no. */
function answerIn(cell: Cell, isReversed: boolean): boolean | null | undefined {
  if (cell === '' || NOT_APPLICABLE.test(String(cell))) return null;
  const answer = readYesNo(cell);
  return isReversed && answer !== undefined && !/stack/i.test(String(cell)) ? !answer : answer;
}

/** In doubt a piece is not stackable, and otherwise plain. */
export function handlingIn(row: SheetRow, { columns, reversals }: Layout): RowHandling {
  const stated: StatedRules = {};
  let unclear: RowHandling['unclear'] = null;
  for (const field of RULE_COLUMNS) {
    const cell = cellAt(row, columns[field]);
    if (cell === '') continue;
    if (field !== 'tier' && field !== 'remarks') {
      const answer = answerIn(cell, reversals[field]);
      stated[field] ??= answer ?? undefined;
      if (answer !== undefined) continue;
    }
    const tier = field === 'tier' || field === 'stackable' ? tierIn(String(cell)) : null;
    const rules = { ...rulesIn(String(cell)), ...(tier && { tier }) };
    Object.assign(stated, rules);
    if (field !== 'remarks' && Object.keys(rules).length === 0 && !ANY_TIER.test(String(cell)))
      unclear ??= field;
  }
  const isFlagged = (column: number | null): boolean => readYesNo(cellAt(row, column)) === true;
  const tier = isFlagged(columns.topOnly) ? 'top' : isFlagged(columns.bottomOnly) ? 'bottom' : stated.tier;
  const traits: RowHandling['traits'] = {
    // A piece for the top or the bottom of a stack is one that stacks.
    stackable: stated.stackable ?? !!tier,
    included: readYesNo(cellAt(row, columns.included)) !== false,
  };
  const group = textAt(row, columns.group);
  if (tier) traits.tier = tier;
  if (stated.mayTurn === false) traits.mayTurn = false;
  if (stated.cribbed === false) traits.cribbed = false;
  if (group) traits.group = group;
  return { traits, unclear };
}
