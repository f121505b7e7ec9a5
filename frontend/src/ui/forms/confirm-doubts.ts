import { confirm } from '../overlays/dialogs';

/**
 * Asks about figures that are allowed, but more often a slip. True where the save may go ahead.
 * `settled` are the doubts about what was saved before, which are not raised again.
 */
export async function confirmDoubts(
  doubts: readonly string[],
  settled: readonly string[] = [],
): Promise<boolean> {
  const open = [...new Set(doubts)].filter((doubt) => !settled.includes(doubt));
  if (open.length === 0) return true;
  return confirm({
    title: 'Is this right?',
    message: open.join('\n\n'),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}
