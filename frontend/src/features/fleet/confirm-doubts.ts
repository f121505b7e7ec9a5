import { confirm } from '@/ui';

/** Asks about figures that are allowed, but more often a slip. True where the save may go ahead. */
export async function confirmDoubts(doubts: string[]): Promise<boolean> {
  if (doubts.length === 0) return true;
  return confirm({
    title: 'Is this right?',
    message: doubts.join('\n\n'),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}
