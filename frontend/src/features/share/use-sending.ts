import { useRef, useState } from 'react';

import { afterPaint } from '@/platform/frames';
import { messageOf } from '@/ui';

export interface Sending {
  /** The title of the export under way. */
  busy: string | null;
  failure: { title: string; reason: string } | null;
  start: (title: string, send: () => Promise<void>) => Promise<void>;
}

/** One export at a time: the phone's print and share dialogs each refuse a second. */
export function useSending(): Sending {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState<Sending['busy']>(null);
  const [failure, setFailure] = useState<Sending['failure']>(null);

  const start: Sending['start'] = async (title, send) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(title);
    setFailure(null);
    try {
      // Making a document holds the thread, so the spinner gets a frame first.
      await afterPaint();
      await send();
    } catch (error) {
      setFailure({ title, reason: messageOf(error) });
    }
    isRunning.current = false;
    setBusy(null);
  };
  return { busy, failure, start };
}
