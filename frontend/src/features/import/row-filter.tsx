import { isBadRow, isGoodRow, type SkippedRow } from '@truckload/core/lists';
import { formatNumber } from '@truckload/core/model';
import type { ReactElement } from 'react';

import { FilterPills } from '@/ui';

import { nameOf } from './row-card';
import type { Draft } from './use-drafts';

const FILTERS = { all: 'All', red: 'Red', doubtful: 'To check', skipped: 'Skipped' };
export type Filter = keyof typeof FILTERS;
/** A row that stays out of the job: skipped by the reader, or with `draftKey` dropped by the user. */
export type LeftOut = SkippedRow & { draftKey?: string };
export type RowGroups = Record<Filter, (Draft | LeftOut)[]>;

function leftOut({ key, row }: Draft): LeftOut {
  return {
    row: row.row,
    reason: 'Dropped by you',
    text: nameOf(isGoodRow(row) ? row.piece : row.cells),
    draftKey: key,
  };
}

/** What needs the user comes first. */
export function groupRows(drafts: Draft[], dropped: Draft[], unread: SkippedRow[]): RowGroups {
  const skipped = [...dropped.map(leftOut), ...unread];
  const red = drafts.filter(({ row }) => isBadRow(row));
  const doubtful = drafts.filter(({ row }) => isGoodRow(row) && row.doubt);
  const sound = drafts.filter(({ row }) => isGoodRow(row) && !row.doubt);
  return { all: [...red, ...doubtful, ...sound, ...skipped], red, doubtful, skipped };
}

interface Props {
  groups: RowGroups;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export function RowFilter({ groups, ...choice }: Props): ReactElement | null {
  const options = (Object.keys(FILTERS) as Filter[])
    .filter((value) => groups[value].length > 0)
    .map((value) => ({ value, label: `${FILTERS[value]} ${formatNumber(groups[value].length)}` }));
  return options.length > 1 ? <FilterPills {...choice} label="Rows to show" options={options} /> : null;
}
