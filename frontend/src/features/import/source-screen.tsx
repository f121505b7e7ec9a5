import { MAX_JOB_FILE_BYTES } from '@truckload/core/jobs';
import { ListError, MAX_FILE_BYTES, openListFile, openPastedList } from '@truckload/core/lists';
import type { Job } from '@truckload/core/model';
import { router } from 'expo-router';
import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { StyleSheet } from 'react-native';

import { readClipboard } from '@/platform/clipboard';
import { pause } from '@/platform/frames';
import { pickFile, PickFileError } from '@/platform/pick-file';
import { addJobsFromFile } from '@/stores/jobs';
import {
  Banner,
  Button,
  goBack,
  Inline,
  Input,
  messageOf,
  Screen,
  SourceTile,
  Text,
  useLeaveGuard,
} from '@/ui';

import type { OpenedList } from './list-review';

interface Props {
  job?: Job;
  /** Null until Paste is chosen. It is kept above, so that starting over does not lose it. */
  pasted: string | null;
  onPastedChange: Dispatch<SetStateAction<string | null>>;
  onOpen: (list: OpenedList, jobName: string) => void;
  onType: () => void;
}

interface Trouble {
  title: string;
  message: string;
}

const NO_CLIPBOARD =
  'The clipboard is empty, or the app may not read it. Copy the rows, then paste them into this box.';

function troubleOf(error: unknown): Trouble {
  if (error instanceof ListError) return { title: error.title, message: error.detail };
  if (error instanceof PickFileError && error.reason === 'denied') {
    return { title: 'No access to the file', message: `${error.message} You can also paste its rows.` };
  }
  return { title: "Can't read this file", message: messageOf(error) };
}

export function SourceScreen({ job, pasted, onPastedChange, onOpen, onType }: Props): ReactElement {
  const [trouble, setTrouble] = useState<Trouble | null>(null);
  const [isReading, setReading] = useState(false);
  const [pasteHint, setPasteHint] = useState<string>();

  const releaseGuard = useLeaveGuard(!!pasted);

  async function openFile(): Promise<void> {
    setTrouble(null);
    try {
      const file = await pickFile(
        job ? ['list'] : ['list', 'job'],
        job ? MAX_FILE_BYTES : MAX_JOB_FILE_BYTES,
      );
      if (!file) return;
      setReading(true);
      await pause();
      const jobIds = job ? null : addJobsFromFile(file.bytes);
      if (jobIds) {
        releaseGuard();
        return jobIds.length === 1 ? router.replace(`/job/${jobIds[0]}`) : goBack('/');
      }
      const sheets = await openListFile(file.bytes, pause);
      onOpen({ name: file.name, sheets }, file.name.replace(/\.\w+$/, ''));
    } catch (error) {
      setTrouble(troubleOf(error));
    }
    setReading(false);
  }

  async function startPasting(): Promise<void> {
    setTrouble(null);
    if (pasted) return;
    onPastedChange('');
    const text = await readClipboard();
    setPasteHint(text ? undefined : NO_CLIPBOARD);
    if (text) onPastedChange((typed) => typed || text);
  }

  function readPasted(): void {
    try {
      onOpen({ name: 'Pasted rows', sheets: openPastedList(pasted ?? '') }, 'Pasted list');
    } catch (error) {
      setTrouble(troubleOf(error));
    }
  }

  return (
    <Screen
      title="Import"
      subtitle={job ? `Into ${job.name}` : 'Start a job from a packing list'}
      back={job ? `/job/${job.id}` : '/'}
      footer={pasted !== null && <Button grow label="Read rows" disabled={isReading} onPress={readPasted} />}
    >
      {trouble && (
        <Banner tone="danger" title={trouble.title} message={trouble.message}>
          {pasted === null && <Button variant="secondary" label="Paste instead" onPress={startPasting} />}
        </Banner>
      )}
      <Inline>
        <SourceTile
          icon="document-text-outline"
          title="Open file"
          subtitle={job ? 'An .xlsx or .csv packing list' : 'An .xlsx or .csv list, or a job file'}
          busy={isReading}
          onPress={openFile}
        />
        <SourceTile
          icon="clipboard-outline"
          tone="info"
          title="Paste"
          subtitle="Rows from a sheet or an e-mail"
          selected={pasted !== null}
          disabled={isReading}
          onPress={startPasting}
        />
        <SourceTile
          icon="create-outline"
          tone="warning"
          title="Type"
          subtitle="One piece at a time"
          disabled={isReading}
          onPress={onType}
        />
      </Inline>
      {pasted === null ? (
        <Text variant="caption">
          A list needs a length, width, height and weight for each piece, in any order and any units. You see
          how it reads before anything is saved.
        </Text>
      ) : (
        <Input
          multiline
          label="Pasted rows"
          placeholder={`Rows with their header, or lines such as\nPump skid 20'6" x 8' x 7'4" 12,500 lbs`}
          hint={pasted ? undefined : pasteHint}
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={onPastedChange}
          style={styles.pasted}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pasted: { height: 220 },
});
