import { fleetEntrySchema, type Entity, type FleetEntry, type FleetRow, type UnmergedOp } from './fleet-wire';

export type Fields = Record<string, unknown>;

export const BOOKKEEPING_FIELDS = ['id', 'companyId', 'updatedAt'] as const;

export type EditedField<Of extends Entity> = Exclude<
  keyof Extract<FleetEntry, { entity: Of }>['payload'],
  (typeof BOOKKEEPING_FIELDS)[number]
>;

/** Fields that make sense only together share a group, and merge as one. The server stores these names. */
const GROUPS: { [Of in Entity]: Record<EditedField<Of>, string> } = {
  equipment: {
    description: 'description',
    ownership: 'supply',
    unitCount: 'supply',
    type: 'deck',
    deckLengthsFt: 'deck',
    deckHeightsIn: 'deck',
    insideHeightIn: 'deck',
    roofHeightIn: 'deck',
    usableWidthIn: 'width',
    tareLb: 'tare',
    typical: 'tare',
    maxPayloadLb: 'payload',
    axles: 'axles',
    maxOverhangIn: 'overhang',
    levellers: 'levellers',
    deleted: 'deleted',
  },
  barge: {
    name: 'name',
    source: 'source',
    lengthFt: 'length',
    cargoLengthFt: 'length',
    widthFt: 'width',
    cargoWidthFt: 'width',
    kind: 'section',
    hullDepthFt: 'section',
    hopperDepthFt: 'section',
    coamingFt: 'section',
    lightDraftFt: 'section',
    maxDraftFt: 'section',
    tonsPerInchImmersion: 'immersion',
    maxTons: 'tons',
    specSheetUrl: 'specSheet',
    deleted: 'deleted',
  },
};

export const EDITED_FIELDS: Record<Entity, readonly string[]> = {
  equipment: Object.keys(GROUPS.equipment),
  barge: Object.keys(GROUPS.barge),
};

/** These have a default and no null, so clearing one gives it the default. */
const DEFAULTED_FIELDS = ['description', 'unitCount', 'typical', 'source'];

export function fieldsIn(value: unknown): Fields {
  return typeof value === 'object' ? { ...value } : {};
}

export function groupOf(entity: Entity, field: string): string {
  return (GROUPS[entity] as Record<string, string>)[field];
}

export function groupsOf(entity: Entity, fields: readonly string[]): string[] {
  return [...new Set(fields.map((field) => groupOf(entity, field)))];
}

export function fieldsOfGroups(entity: Entity, groups: readonly string[]): string[] {
  return EDITED_FIELDS[entity].filter((field) => groups.includes(groupOf(entity, field)));
}

/** The fields, and those that merge as one with them. */
export function withGroupMates(entity: Entity, fields: readonly string[]): string[] {
  return fieldsOfGroups(entity, groupsOf(entity, fields));
}

/** A figure that has been through another unit and back is the same figure, and all blanks are alike. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (typeof a === 'number' && typeof b === 'number') return Math.abs(a - b) <= Math.abs(a) * 1e-12;
  if (a === b) return true;
  // False and null are blank, as are axles with no entry. Lists and axles are compared entry by entry.
  if ([a, b].some((value) => typeof value !== 'object' && value !== undefined && value !== false))
    return false;
  const [left, right] = [fieldsIn(a), fieldsIn(b)];
  if (!a || !b)
    return Object.values({ ...left, ...right }).every((value) => value === undefined || value === null);
  return Object.keys({ ...left, ...right }).every((key) => sameValue(left[key], right[key]));
}

export function differingFields(fields: readonly string[], a: Fields, b: Fields): string[] {
  return fields.filter((field) => !sameValue(a[field], b[field]));
}

export function pickFields(row: Fields, fields: readonly string[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

/** What an op sets in a row that exists. A field that it names and does not carry is cleared. */
export function fieldsSetBy({ entity, op, changed, payload }: UnmergedOp): Fields {
  const carried: Fields = { ...payload, deleted: payload.deleted === true };
  const named = changed ? withGroupMates(entity, changed) : EDITED_FIELDS[entity];
  if (op === 'delete' || (carried.deleted && named.includes('deleted'))) return { deleted: true };
  return pickFields(
    carried,
    named.filter((field) => carried[field] !== undefined || changed?.includes(field)),
  );
}

/** The row with the fields laid over it, if that is a valid row. */
export function overlay(
  entity: Entity,
  row: Fields,
  fields: Fields,
): ReturnType<typeof fleetEntrySchema.safeParse> {
  const payload = { ...row, ...fields };
  // A scale weight that comes without the flag is no longer the starter's.
  if ('tareLb' in fields && !('typical' in fields) && fields.tareLb !== row.tareLb) delete payload.typical;
  for (const [field, value] of Object.entries(payload)) {
    if (value === undefined || (value === null && DEFAULTED_FIELDS.includes(field))) delete payload[field];
  }
  return fleetEntrySchema.safeParse({ entity, payload });
}

/** As the server will merge the op, if no later edit is there. */
export function withOp(row: FleetRow | undefined, op: UnmergedOp & FleetEntry): FleetRow {
  if (!row) return op.payload;
  const fields = fieldsSetBy(op);
  if (row.deleted && !('deleted' in fields)) return row;
  const isLater = Date.parse(op.payload.updatedAt) > Date.parse(row.updatedAt);
  const { updatedAt } = isLater ? op.payload : row;
  return overlay(op.entity, row, { ...fields, updatedAt }).data?.payload ?? row;
}
