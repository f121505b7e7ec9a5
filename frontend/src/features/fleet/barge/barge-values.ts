import {
  aboveZero,
  bargeSchema,
  immersionSteps,
  zeroOrMore,
  type Barge,
  type Units,
} from '@truckload/core/model';
import { isHttpsLink } from '@truckload/core/sync';
import { z } from 'zod';

const model = bargeSchema.shape;
/** Checked only on a hopper, since the field is hidden otherwise. */
const hopperFigure = z.custom<number | null>();

const WITHIN_THE_HULL = [
  ['cargoLengthFt', 'lengthFt', 'length'],
  ['cargoWidthFt', 'widthFt', 'width'],
  ['maxDraftFt', 'hullDepthFt', 'depth'],
] as const;

export const bargeFormSchema = z
  .object({
    name: model.name.trim().min(1, 'is required'),
    kind: model.kind,
    lengthFt: model.lengthFt,
    widthFt: model.widthFt,
    hullDepthFt: model.hullDepthFt,
    cargoLengthFt: model.cargoLengthFt,
    cargoWidthFt: model.cargoWidthFt,
    lightDraftFt: model.lightDraftFt,
    maxDraftFt: model.maxDraftFt,
    maxTons: model.maxTons,
    /** Tons for each inch of draft, or for each centimetre in metric. */
    immersion: aboveZero,
    hopperDepthFt: hopperFigure,
    coamingFt: hopperFigure,
    specSheetUrl: model.specSheetUrl
      .unwrap()
      .unwrap()
      .trim()
      .refine((link) => link === '' || isHttpsLink(link), 'must start with https:// and have no spaces'),
  })
  .superRefine((values, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.maxDraftFt <= values.lightDraftFt) refuse('maxDraftFt', 'must be more than the light draft');
    for (const [field, hullField, side] of WITHIN_THE_HULL) {
      if (values[field] > values[hullField]) refuse(field, `must be at most the hull's ${side}`);
    }
    if (values.kind === 'deck') return;
    const depth = aboveZero.max(values.hullDepthFt, "must be at most the hull's depth");
    for (const [field, schema] of [
      ['hopperDepthFt', depth],
      ['coamingFt', zeroOrMore],
    ] as const) {
      const { error } = schema.safeParse(values[field]);
      if (error) refuse(field, error.issues[0].message);
    }
  });
export type BargeValues = z.infer<typeof bargeFormSchema>;

export const NEW_BARGE_VALUES: Partial<BargeValues> = {
  name: '',
  kind: 'deck',
  hopperDepthFt: null,
  coamingFt: null,
  specSheetUrl: '',
};

export function toBargeValues(barge: Barge, units: Units): BargeValues {
  const { id, source, tonsPerInchImmersion, specSheetUrl, ...same } = bargeSchema.parse(barge);
  return {
    ...same,
    immersion: tonsPerInchImmersion / immersionSteps(units),
    specSheetUrl: specSheetUrl ?? '',
  };
}

export function toBarge(id: string, { immersion, specSheetUrl, ...same }: BargeValues, units: Units): Barge {
  return {
    ...same,
    ...(same.kind === 'deck' && { hopperDepthFt: null, coamingFt: null }),
    id,
    source: 'company',
    tonsPerInchImmersion: immersion * immersionSteps(units),
    specSheetUrl: specSheetUrl || null,
  };
}
