import {
  aboveZero,
  anyFigure,
  equipmentSchema,
  impossibleAxles,
  isEnclosed,
  isOver,
  zeroOrMore,
  type AxleEntries,
  type AxleField,
  type Equipment,
} from '@truckload/core/model';
import { z } from 'zod';

export type EquipmentRow = Equipment & { typical: boolean };

const model = equipmentSchema.shape;
const unitCountText = z.string().regex(/^\d{1,4}$/, 'must be a whole number from 0 to 9999');
/** Checked only where the type has it, since the field is hidden otherwise. */
const figureOfSomeTypes = z.custom<number | null>();

/** Null where the typical figure serves. */
const AXLE_FIELDS = {
  kingpinIn: anyFigure.nullable(),
  trailerAxlesIn: anyFigure.nullable(),
  emptySteerLb: aboveZero.nullable(),
  emptyTrailerLb: aboveZero.nullable(),
  steerLimitLb: aboveZero.nullable(),
  driveLimitLb: aboveZero.nullable(),
  trailerLimitLb: aboveZero.nullable(),
} satisfies Record<AxleField, z.ZodType>;
const AXLE_NAMES = Object.keys(AXLE_FIELDS) as AxleField[];

/** What the typical axles follow from. */
const rigFields = z.object({
  type: model.type,
  tareLb: model.tareLb,
  segments: z.array(z.object({ lengthFt: aboveZero, heightIn: aboveZero })),
});

const fields = z.object({
  ownership: model.ownership,
  description: model.description.unwrap().trim(),
  unitCount: z.string().trim(),
  ...rigFields.shape,
  /** The tare is marked as typical for as long as it is this figure. */
  typicalTareLb: z.number().nullable(),
  maxPayloadLb: model.maxPayloadLb,
  usableWidthIn: model.usableWidthIn,
  insideHeightIn: figureOfSomeTypes,
  roofHeightIn: figureOfSomeTypes,
  maxOverhangIn: figureOfSomeTypes,
  levellers: z.boolean(),
  ...AXLE_FIELDS,
});
export type EquipmentValues = z.infer<typeof fields>;

/** The truck as typed so far; null while a figure that its axles follow from is missing. */
export function rigOf(values: EquipmentValues): Equipment | null {
  return rigFields.safeParse(values).success ? toEquipmentRow('', values) : null;
}

function faultsOf(values: EquipmentValues): [field: keyof EquipmentValues, message: string][] {
  const rig = rigOf(values);
  const faults: ReturnType<typeof faultsOf> = rig ? impossibleAxles(rig) : [];
  const check = (field: keyof EquipmentValues, schema: z.ZodType): boolean => {
    const { error } = schema.safeParse(values[field]);
    if (error) faults.push([field, error.issues[0].message]);
    return !error;
  };
  if (values.ownership === 'own') check('unitCount', unitCountText);
  if (!isEnclosed(values)) {
    check('maxOverhangIn', zeroOrMore.nullable());
    return faults;
  }
  const hasDoor = check('insideHeightIn', aboveZero);
  if (check('roofHeightIn', aboveZero) && hasDoor) {
    const { segments, insideHeightIn, roofHeightIn } = values;
    if (segments.some(({ heightIn }) => isOver(heightIn + insideHeightIn!, roofHeightIn!))) {
      faults.push(['roofHeightIn', 'must be at least the deck height plus the door height']);
    }
  }
  return faults;
}

export const equipmentFormSchema = fields.superRefine(
  (values, context) => {
    for (const [field, message] of faultsOf(values))
      context.addIssue({ code: 'custom', path: [field], message });
  },
  // So that one Save shows every fault, where zod would stop at a figure that is not a number.
  { when: () => true },
);

/** Levellers bring lower decks up to the first. A double drop's well is too deep for them. */
export function mayHaveLevellers({ type, segments }: Pick<EquipmentValues, 'type' | 'segments'>): boolean {
  return !isEnclosed({ type }) && type !== 'doubleDrop' && segments.length > 1;
}

export function axleValuesOf({ axles }: Pick<Equipment, 'axles'>): Pick<EquipmentValues, AxleField> {
  const entries = AXLE_NAMES.map((field) => [field, axles?.[field] ?? null]);
  return Object.fromEntries(entries);
}

/** The axle figures that are entered. */
export function axleEntriesOf(values: Pick<EquipmentValues, AxleField>): AxleEntries {
  return Object.fromEntries(
    AXLE_NAMES.flatMap((field) => (values[field] === null ? [] : [[field, values[field]]])),
  );
}

export function toEquipmentValues(row: EquipmentRow): EquipmentValues {
  return {
    ownership: row.ownership,
    type: row.type,
    description: row.description,
    unitCount: String(row.ownership === 'own' ? row.unitCount : 1),
    tareLb: row.tareLb,
    typicalTareLb: row.typical ? row.tareLb : null,
    maxPayloadLb: row.maxPayloadLb,
    usableWidthIn: row.usableWidthIn,
    insideHeightIn: row.insideHeightIn ?? null,
    roofHeightIn: row.roofHeightIn ?? null,
    segments: row.deckLengthsFt.map((lengthFt, i) => ({ lengthFt, heightIn: row.deckHeightsIn[i] })),
    maxOverhangIn: row.maxOverhangIn ?? null,
    levellers: row.levellers ?? false,
    ...axleValuesOf(row),
  };
}

export function toEquipmentRow(id: string, values: EquipmentValues): EquipmentRow {
  const { ownership, type, description, tareLb, maxPayloadLb, usableWidthIn, segments, maxOverhangIn } =
    values;
  const hasDoor = isEnclosed(values);
  const axles = axleEntriesOf(values);
  return {
    id,
    ownership,
    type,
    description,
    unitCount: ownership === 'own' ? Number(values.unitCount) : 0,
    tareLb,
    typical: tareLb === values.typicalTareLb,
    maxPayloadLb,
    deckLengthsFt: segments.map(({ lengthFt }) => lengthFt),
    deckHeightsIn: segments.map(({ heightIn }) => heightIn),
    usableWidthIn,
    insideHeightIn: hasDoor ? values.insideHeightIn : null,
    roofHeightIn: hasDoor ? values.roofHeightIn : null,
    ...(Object.keys(axles).length > 0 && { axles }),
    ...(!hasDoor && maxOverhangIn !== null && { maxOverhangIn }),
    ...(values.levellers && mayHaveLevellers(values) && { levellers: true }),
  };
}
