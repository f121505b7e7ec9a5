import { inform } from './dialogs';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Runs an action and, if it fails, says so under `failureTitle`. Resolves to whether it worked. */
export async function attempt(failureTitle: string, action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    await inform({ title: failureTitle, message: messageOf(error) });
    return false;
  }
}
