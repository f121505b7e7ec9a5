import { aboveZero, equipmentSchema, isEnclosed, isOver, type Equipment } from '@truckload/core/model';
import { dequal } from 'dequal';
import { z } from 'zod';

export type EquipmentRow = Equipment & { typical: boolean };

export const EQUIPMENT_FIELD_GROUPS = [
  ['deckLengthsFt', 'deckHeightsIn'],
  ['type', 'insideHeightIn', 'roofHeightIn'],
  ['tareLb', 'typical'],
  ['ownership', 'unitCount'],
] as const;

const model = equipmentSchema.shape;
const UNIT_COUNT = /^\d{1,4}$/;
/** Checked only where the type has a door, since the field is hidden otherwise. */
const doorFigure = z.custom<number | null>();

export const equipmentFormSchema = z
  .object({
    ownership: model.ownership,
    type: model.type,
    description: model.description.unwrap().trim(),
    unitCount: z.string().trim(),
    tareLb: model.tareLb,
    /** The tare is marked as typical for as long as it is this figure. */
    typicalTareLb: z.number().nullable(),
    maxPayloadLb: model.maxPayloadLb,
    usableWidthIn: model.usableWidthIn,
    insideHeightIn: doorFigure,
    roofHeightIn: doorFigure,
    segments: z.array(z.object({ lengthFt: aboveZero, heightIn: aboveZero })),
  })
  .superRefine(
    (values, context) => {
      const refuse = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (values.ownership === 'own' && !UNIT_COUNT.test(values.unitCount)) {
        refuse('unitCount', 'must be a whole number from 0 to 9999');
      }
      if (!isEnclosed(values)) return;
      const inside = aboveZero.safeParse(values.insideHeightIn);
      const roof = aboveZero.safeParse(values.roofHeightIn);
      if (!inside.success) refuse('insideHeightIn', inside.error.issues[0].message);
      if (!roof.success) refuse('roofHeightIn', roof.error.issues[0].message);
      if (!inside.success || !roof.success) return;
      if (values.segments.some(({ heightIn }) => isOver(heightIn + inside.data, roof.data))) {
        refuse('roofHeightIn', 'must be at least the deck height plus the door height');
      }
    },
    // So that one Save shows every fault, where zod would stop at a figure that is not a number.
    { when: () => true },
  );
export type EquipmentValues = z.infer<typeof equipmentFormSchema>;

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
  };
}

export function toEquipmentRow(id: string, values: EquipmentValues): EquipmentRow {
  const { segments, typicalTareLb, unitCount, ...same } = values;
  return {
    ...same,
    ...(!isEnclosed(values) && { insideHeightIn: null, roofHeightIn: null }),
    id,
    unitCount: values.ownership === 'own' ? Number(unitCount) : 0,
    typical: values.tareLb === typicalTareLb,
    deckLengthsFt: segments.map(({ lengthFt }) => lengthFt),
    deckHeightsIn: segments.map(({ heightIn }) => heightIn),
  };
}

/** Takes another preset's figures, but for those that the user has already typed over. */
export function switchPreset(values: EquipmentValues, from: Equipment, to: Equipment): EquipmentValues {
  const [before, after] = [from, to].map((preset) => toEquipmentValues({ ...preset, typical: true }));
  const typed = Object.entries(values).filter(
    ([key, value]) => !dequal(value, before[key as keyof EquipmentValues]),
  );
  return { ...after, ...Object.fromEntries(typed) };
}
