import { zodResolver } from '@hookform/resolvers/zod';
import { positionsNote } from '@truckload/core/drawing';
import { isOver } from '@truckload/core/model';
import { tryAt } from '@truckload/core/planner';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow, MeasureField, Sheet, SubmitBar, Text, useSubmit } from '@/ui';

import { keep } from './keep';
import type { Selection } from './use-arranging';

const positionSchema = z.object({ xIn: z.number(), yIn: z.number() });

interface Props extends Selection {
  onClose: () => void;
}

/** The way to an exact figure, and the way for those who cannot drag. */
export function PositionSheet({ jobId, grip, report, label, units, onClose }: Props): ReactElement {
  const [foot] = grip.pile;
  const form = useForm({
    resolver: zodResolver(positionSchema),
    defaultValues: { xIn: foot.xIn, yIn: foot.yIn },
  });
  const submission = useSubmit(form, async (position) => {
    const refusal = keep(jobId, 'new position', tryAt(grip, { ...foot, ...position }));
    if (refusal) throw new Error(refusal);
    onClose();
  });
  const field = {
    control: form.control,
    kind: 'inchesAsFeet',
    units,
    onSubmitEditing: submission.submit,
  } as const;
  const overhangs = isOver(0, foot.yIn);
  return (
    <Sheet
      title={`Position of ${label}`}
      dirty={submission.isDirty}
      footer={<SubmitBar label="Place it" submission={submission} />}
      onClose={onClose}
    >
      <FieldRow>
        <MeasureField {...field} name="xIn" label="From front" />
        {!overhangs && <MeasureField {...field} name="yIn" label="From left" />}
      </FieldRow>
      <Text variant="caption">
        {positionsNote(report, units)}
        {overhangs && ' This piece overhangs the sides, so it keeps its place across the deck.'}
      </Text>
    </Sheet>
  );
}
