import { useEffect, useState } from 'react';

import { pause } from '@/platform/frames';

const SLICE_MS = 30;

/** All that `tryEach` yields, or null until it has ended. It runs in slices, so that the screen can draw. */
export function useSliced<Item>(tryEach: () => Iterable<Item>): Item[] | null {
  const [answer, setAnswer] = useState<{ from: typeof tryEach; items: Item[] } | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => {
    let isWanted = true;
    async function gather(): Promise<void> {
      const items: Item[] = [];
      let pauseAt = Date.now() + SLICE_MS;
      for (const item of tryEach()) {
        items.push(item);
        if (Date.now() < pauseAt) continue;
        await pause();
        if (!isWanted) return;
        pauseAt = Date.now() + SLICE_MS;
      }
      setAnswer({ from: tryEach, items });
    }
    gather().catch(setFailure);
    return () => {
      isWanted = false;
    };
  }, [tryEach]);

  if (failure) throw failure;
  return answer?.from === tryEach ? answer.items : null;
}
