import { BUILTIN_BARGES } from '../catalog';
import { describeIssues } from '../model';
import {
  BOOKKEEPING_FIELDS,
  differingFields,
  EDITED_FIELDS,
  fieldsIn,
  fieldsOfGroups,
  fieldsSetBy,
  groupOf,
  groupsOf,
  overlay,
  pickFields,
  type Fields,
} from './fleet-fields';
import {
  unmergedOpSchema,
  type FleetEntry,
  type FleetRow,
  type LostEdit,
  type OpResult,
  type SentOp,
  type SyncOp,
  type UnmergedOp,
} from './fleet-wire';

/** A device's edit, and the groups of fields in which its figures still stand. */
interface Author {
  device: string;
  opId: string;
  groups: string[];
}

/** When each group of a row's fields was last set, and by whom. Times are milliseconds since 1970. */
interface RowHistory {
  /** The time of every group that `setAt` lacks. */
  startedAt: number;
  setAt: Record<string, number>;
  authors: Author[];
}

/** A row as the server keeps it. One with no history was last set whole, at its `updatedAt`. */
export type KeptEntry = FleetEntry & { history?: RowHistory };

/** What a device is to be told at its next pull. */
export type Loss = LostEdit & { device: string };

type Verdict = Omit<OpResult, 'id'> & { entry?: KeptEntry; lost?: Loss[] };

function rejected(message: string): Verdict {
  return { status: 'rejected', message };
}

function superseded(reason: string, fields: string[], yours: Fields, kept: Fields): Verdict {
  const conflicts = fields.map((field) => ({
    field,
    yours: yours[field] ?? null,
    kept: kept[field] ?? null,
  }));
  const figures = conflicts
    .filter(({ field }) => field !== 'deleted')
    .map((both) => ` ${both.field} is ${JSON.stringify(both.kept)}, not ${JSON.stringify(both.yours)}.`);
  return { status: 'superseded', message: reason + figures.join(''), conflicts };
}

/** A fast clock is held to the server's, or its fields could not be edited until that time came. */
function timeOf({ payload }: UnmergedOp, now: number): number {
  return Math.max(0, Math.min(Date.parse(payload.updatedAt), now));
}

function withAuthor(authors: Author[], { device, id }: UnmergedOp, groups: string[]): Author[] {
  return device && groups.length > 0 ? [...authors, { device, opId: id, groups }] : authors;
}

function create(op: UnmergedOp, companyId: string, now: number): Verdict {
  const startedAt = timeOf(op, now);
  const deleted = op.op === 'delete' || op.payload.deleted === true;
  const updatedAt = new Date(startedAt).toISOString();
  const { data, error } = overlay(op.entity, op.payload, { companyId, deleted, updatedAt });
  if (error) return rejected(describeIssues(error));
  const authors = withAuthor([], op, groupsOf(op.entity, Object.keys(fieldsSetBy(op))));
  return { status: 'applied', entry: { ...data, history: { startedAt, setAt: {}, authors } } };
}

/** The groups in which the row held something other than what the op's author saw there. */
function unseenAmong(groups: string[], op: UnmergedOp, row: FleetRow, isDeletion: boolean): string[] {
  const seen = op.was ?? (isDeletion ? op.payload : null);
  if (!seen) return groups;
  // One deletion can't be told from another, so whoever deleted a row always hears of its return.
  const fields = differingFields(fieldsOfGroups(op.entity, groups), { ...seen, deleted: false }, row);
  return groupsOf(op.entity, fields);
}

function lossesOf(
  authors: Author[],
  unseen: string[],
  op: UnmergedOp,
  { entity, payload }: FleetEntry,
): Loss[] {
  return authors.flatMap(({ device, opId, groups }) => {
    const lost = groups.filter((group) => unseen.includes(group));
    if (lost.length === 0 || device === op.device) return [];
    const deleted = lost.includes('deleted');
    const edit = {
      id: `${lost.join('+')}/${opId}`,
      entity,
      op: deleted ? 'delete' : 'upsert',
      payload: { ...payload, deleted },
      changed: fieldsOfGroups(entity, lost),
      createdAt: payload.updatedAt,
    };
    return { device, opId, op: edit as SyncOp };
  });
}

function merge(op: UnmergedOp, { history, ...before }: KeptEntry, now: number): Verdict {
  const { entity } = op;
  const row = before.payload;
  const edited = fieldsSetBy(op);
  const fields = Object.keys(edited);
  if (fields.length === 0) return { status: 'applied' };
  const wanted = overlay(entity, row, edited);
  if (wanted.error) return rejected(describeIssues(wanted.error));
  const yours = wanted.data.payload;

  const {
    startedAt = Date.parse(row.updatedAt),
    setAt = {},
    authors = [],
  }: Partial<RowHistory> = history ?? {};
  const lastSetAt = (group: string): number => setAt[group] ?? startedAt;
  const editedAt = Date.parse(op.payload.updatedAt);
  const won = fields.filter((field) => editedAt >= lastSetAt(groupOf(entity, field)));
  const isDeletion = edited.deleted === true;
  if (row.deleted && !isDeletion && !won.includes('deleted')) {
    const mine = { ...yours, deleted: false };
    return superseded(
      'The row has been deleted.',
      differingFields(EDITED_FIELDS[entity], mine, row),
      mine,
      row,
    );
  }

  const time = timeOf(op, now);
  const updatedAt = new Date(Math.max(Date.parse(row.updatedAt), time)).toISOString();
  const merged = won.length === fields.length ? wanted : overlay(entity, row, pickFields(edited, won));
  if (merged.error) return rejected(describeIssues(merged.error));
  const after = merged.data.payload;
  const conflicts = differingFields(fields, yours, after);
  const verdict: Verdict =
    conflicts.length > 0 || won.length === 0
      ? superseded('A later edit was kept.', conflicts, yours, after)
      : { status: 'applied' };

  // An older edit that agrees with the row has its figures in it too, and its author is told if they go.
  const lostGroups = groupsOf(entity, conflicts);
  const held = groupsOf(entity, fields).filter((group) => !lostGroups.includes(group));
  if (won.length === 0 && (held.length === 0 || !op.device)) return verdict;

  const replaced = groupsOf(entity, differingFields(won, row, after));
  // A deletion takes every figure out of the fleet. They keep their authors, since the row may come back.
  const gone = after.deleted && !row.deleted ? groupsOf(entity, EDITED_FIELDS[entity]) : replaced;
  const remaining = authors.flatMap((author) => {
    const ended = author.device === op.device ? [...replaced, ...held] : replaced;
    const groups = author.groups.filter((group) => !ended.includes(group));
    return groups.length > 0 ? { ...author, groups } : [];
  });
  const times = groupsOf(entity, won).map((group) => [group, Math.max(lastSetAt(group), time)]);
  after.updatedAt = updatedAt;
  return {
    ...verdict,
    lost: lossesOf(authors, unseenAmong(gone, op, row, isDeletion), op, before),
    entry: {
      ...merged.data,
      history: {
        startedAt,
        setAt: { ...setAt, ...Object.fromEntries(times) },
        authors: withAuthor(remaining, op, held),
      },
    },
  };
}

/** Merges one op into its row: in each group of fields, the last `updatedAt` wins. */
export function mergeOp(sent: SentOp, kept: KeptEntry | undefined, companyId: string, now: number): Verdict {
  const { data: op, error } = unmergedOpSchema.safeParse({ ...sent, payload: fieldsIn(sent.payload) });
  if (error) return rejected(describeIssues(error));
  const known = [...EDITED_FIELDS[op.entity], ...BOOKKEEPING_FIELDS];
  const unknown = op.changed?.find((field) => !known.includes(field));
  if (unknown) return rejected(`changed names ${unknown}, which is not a field of this row`);
  if (op.entity === 'barge' && BUILTIN_BARGES.some(({ id }) => id === op.payload.id)) {
    return rejected('A built-in barge cannot be changed.');
  }
  return kept ? merge(op, kept, now) : create(op, companyId, now);
}
