import type { PieceChange } from '@truckload/core/jobs';
import { formatLength, isolate, isOver, pieceSchema, type Piece, type Units } from '@truckload/core/model';
import { z } from 'zod';

const yesOrNo = z.enum(['keep', 'yes', 'no']);
const setOrClear = z.enum(['keep', 'set', 'clear']);

/** A choice for every field that can be set at once. A new handling rule does not compile until it is here. */
const choicesSchema = z.object({
  included: yesOrNo,
  stackable: yesOrNo,
  tier: z.enum(['keep', 'any', 'bottom', 'top']),
  mayTurn: yesOrNo,
  cribbed: yesOrNo,
  group: setOrClear,
  cgIn: setOrClear,
  bearingIn: setOrClear,
} satisfies Record<keyof PieceChange, z.ZodType>);
export type Choices = z.infer<typeof choicesSchema>;

const TYPED_FIELDS = ['group', 'cgIn', 'bearingIn'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

const typedFigure = z.custom<number | null>();
const formSchema = z.object({
  choices: choicesSchema,
  group: z.string().trim(),
  cgIn: typedFigure,
  bearingIn: typedFigure,
});
export type ManyForm = z.infer<typeof formSchema>;

export const KEEP_ALL: ManyForm = {
  choices: choicesSchema.parse(
    Object.fromEntries(choicesSchema.keyof().options.map((name) => [name, 'keep'])),
  ),
  group: '',
  cgIn: null,
  bearingIn: null,
};

const CHOSEN = { yes: true, no: false, any: null, clear: null, bottom: 'bottom', top: 'top' };

function changeOf(form: ManyForm): PieceChange {
  const entries = Object.entries(form.choices).flatMap(([field, choice]) =>
    choice === 'keep' ? [] : [[field, choice === 'set' ? form[field as TypedField] : CHOSEN[choice]]],
  );
  return Object.fromEntries(entries);
}

function faultIn(field: TypedField, form: ManyForm, pieces: Piece[], units: Units): string | undefined {
  const typed = form[field];
  if (typed === '' || typed === null) return 'is required';
  const { error } = pieceSchema.shape[field].safeParse(typed);
  if (error) return error.issues[0].message;
  const short = typeof typed === 'number' && pieces.find(({ lengthIn }) => isOver(typed, lengthIn));
  return short
    ? `must be within each piece, and ${isolate(short.mark)} is ${formatLength(short.lengthIn, units)} long`
    : undefined;
}

/** From the form to the change that it asks of these pieces. */
export function manyFormSchema(pieces: Piece[], units: Units): z.ZodType<PieceChange, ManyForm> {
  return formSchema
    .superRefine((form, context) => {
      for (const field of TYPED_FIELDS) {
        const message = form.choices[field] === 'set' && faultIn(field, form, pieces, units);
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(changeOf);
}
