import { BUILTIN_BARGES_LABEL } from '@truckload/core/catalog';
import { BARGE_KIND_NAMES, EQUIPMENT_TYPE_NAMES, type Barge } from '@truckload/core/model';
import type { FleetEquipment } from '@truckload/core/sync';

import type { FleetTab } from './fleet-tabs';
import { rowName } from './wording';

type FleetRow = FleetEquipment | Barge;

interface Head {
  title: string;
  note?: string;
}

interface Group {
  head?: Head;
  holds: 'trucks' | 'barges';
  rows: FleetRow[];
}

export type FleetFilter = Group['holds'] | 'all';
export type FleetItem = { key: string } & ({ head: Head } | { row: FleetRow });

/** Unit 2 comes before Unit 10. */
const { compare } = new Intl.Collator('en', { numeric: true });

function byName(a: FleetRow, b: FleetRow): number {
  return compare(rowName(a), rowName(b));
}

export function groupsOn(tab: FleetTab, equipment: FleetEquipment[], barges: Barge[]): Group[] {
  const trucks = equipment.filter(({ ownership }) => ownership === tab);
  if (tab === 'own') return [{ holds: 'trucks', rows: trucks.sort(byName) }];
  return [
    {
      head: { title: 'Broker trucks', note: 'A broker supplies as many of each as a job needs.' },
      holds: 'trucks',
      rows: trucks,
    },
    {
      head: { title: 'Company barges' },
      holds: 'barges',
      rows: barges.filter(({ source }) => source === 'company'),
    },
    {
      head: { title: 'Built-in barges', note: `${BUILTIN_BARGES_LABEL}.` },
      holds: 'barges',
      rows: barges.filter(({ source }) => source === 'builtin'),
    },
  ];
}

function searchedText(row: FleetRow): string {
  const kind = 'kind' in row ? BARGE_KIND_NAMES[row.kind] : EQUIPMENT_TYPE_NAMES[row.type];
  return `${rowName(row)}\n${kind}`.toLowerCase();
}

/** A group with nothing to show loses its head too. */
export function itemsOf(groups: Group[], filter: FleetFilter, search: string): FleetItem[] {
  const wanted = search.trim().toLowerCase();
  return groups
    .filter(({ holds }) => filter === 'all' || filter === holds)
    .flatMap(({ head, holds, rows }): FleetItem[] => {
      const items = rows
        .filter((row) => searchedText(row).includes(wanted))
        .map((row) => ({ key: `${holds}/${row.id}`, row }));
      return head && items.length > 0 ? [{ key: head.title, head }, ...items] : items;
    });
}
