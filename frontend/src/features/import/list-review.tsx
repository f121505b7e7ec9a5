import {
  type Choices,
  chooseSheet,
  ListError,
  type Reading,
  readList,
  type Sheet,
} from '@truckload/core/lists';
import { type ReactElement, useMemo, useState } from 'react';

import { Banner, Dropdown } from '@/ui';

import { GroupOffers } from './group-offers';
import { MappingCard } from './mapping-card';
import { QuestionCard } from './question-card';
import { ReviewScreen, type StepProps } from './review-screen';

export interface OpenedList {
  name: string;
  sheets: Sheet[];
}

function tryReading(sheet: Sheet, choices: Choices): { reading: Reading; refusal?: ListError } {
  try {
    return { reading: readList(sheet, choices) };
  } catch (error) {
    if (!(error instanceof ListError)) throw error;
    // Another sheet can still be chosen.
    return { reading: { ...readList({ ...sheet, rows: [] }), questions: [] }, refusal: error };
  }
}

/** The mapping step, over a preview of the converted rows. */
export function ListReview({
  list: { name, sheets },
  ...step
}: StepProps & { list: OpenedList }): ReactElement {
  const proposed = useMemo(() => chooseSheet(sheets), [sheets]);
  const [{ index, choices }, setChosen] = useState<{ index: number; choices: Choices }>({
    index: proposed.index,
    choices: {},
  });
  const sheet = sheets[index];
  const { reading, refusal } = useMemo(() => tryReading(sheet, choices), [sheet, choices]);
  const { mapping, questions, notices, rows } = reading;
  const mappingProps = {
    sheet,
    mapping,
    choices,
    onChange: (next: Choices) => setChosen({ index, choices: next }),
  };
  const isEmpty = !refusal && rows.length === 0 && questions.length === 0;
  const hasOtherLists = index === proposed.index && proposed.otherLists.length > 0;

  return (
    <ReviewScreen
      {...step}
      title="Import"
      subtitle={name}
      rows={rows}
      reading={reading}
      sheetName={sheet.name}
      hasInput={index !== proposed.index || Object.keys(choices).length > 0}
      onTakeRow={(row) =>
        mappingProps.onChange({ ...choices, pieceRows: [...(choices.pieceRows ?? []), row] })
      }
    >
      {sheets.length > 1 && (
        <Dropdown
          label="Sheet"
          options={sheets.map((each, i) => ({
            value: String(i),
            label: each.hidden ? `${each.name} (hidden)` : each.name,
          }))}
          value={String(index)}
          onChange={(value) => setChosen({ index: Number(value), choices: {} })}
        />
      )}
      {hasOtherLists && (
        <Banner
          tone="warning"
          title="One sheet is read at a time"
          message={`These also hold a list: ${proposed.otherLists.join(', ')}. Import each again to add it to the job.`}
        />
      )}
      {refusal && <Banner tone="danger" title={refusal.title} message={refusal.detail} />}
      {isEmpty && (
        <Banner tone="danger" title="No rows found" message="There are no pieces under this header." />
      )}
      {questions.length > 0 && <QuestionCard {...mappingProps} questions={questions} />}
      {!refusal && (
        <MappingCard
          key={index}
          {...mappingProps}
          startsOpen={mapping.headerRow === null || questions.some(({ kind }) => kind === 'column')}
        />
      )}
      {rows.length > 0 && questions.length === 0 && notices.length > 0 && (
        <Banner message={notices.join(' ')} />
      )}
      {questions.length === 0 && <GroupOffers {...mappingProps} offers={reading.groupOffers} />}
    </ReviewScreen>
  );
}
