import { groupBarges } from '@truckload/core/catalog';
import { BARGE_KIND_NAMES, EQUIPMENT_TYPE_NAMES, type Barge, type Units } from '@truckload/core/model';
import type { FleetEquipment } from '@truckload/core/sync';

import type { FleetTab } from '../fleet-tabs';
import { bargeSize, rowName } from '../wording';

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
    ...groupBarges(barges).map(({ barges: rows, ...head }): Group => ({ head, holds: 'barges', rows })),
  ];
}

/** Spells sizes one way, so that `195x35` finds 195 × 35. */
function searchable(text: string): string {
  return text.toLowerCase().replace(/(\d) ?[x×] ?(?=\d|$)/g, '$1x');
}

function searchedText(row: FleetRow, units: Units): string {
  const facts =
    'kind' in row ? `${BARGE_KIND_NAMES[row.kind]} ${bargeSize(row, units)}` : EQUIPMENT_TYPE_NAMES[row.type];
  return searchable(`${rowName(row)} ${facts}`);
}

/** A row must have every word of the search. A group with nothing to show loses its head too. */
export function itemsOf(groups: Group[], filter: FleetFilter, search: string, units: Units): FleetItem[] {
  const words = searchable(search).split(/\s+/);
  const isWanted = (text: string): boolean => words.every((word) => text.includes(word));
  return groups
    .filter(({ holds }) => filter === 'all' || filter === holds)
    .flatMap(({ head, holds, rows }): FleetItem[] => {
      const items = rows
        .filter((row) => isWanted(searchedText(row, units)))
        .map((row) => ({ key: `${holds}/${row.id}`, row }));
      return head && items.length > 0 ? [{ key: head.title, head }, ...items] : items;
    });
}
