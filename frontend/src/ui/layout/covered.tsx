import { createContext, startTransition, use, useEffect, useState, type ReactNode } from 'react';

const CATCH_UP_MS = 600;

/** True in a screen that stays mounted while another has the focus. */
export const IsCovered = createContext(false);

/**
 * Spares a covered screen a redraw for each edit made above it. It is up to date in the frame that
 * uncovers it, and also catches up in a pause, since a swipe back shows it before it has the focus.
 */
export function LagsWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const isCovered = use(IsCovered);
  const [held, hold] = useState(children);
  if (!isCovered && held !== children) hold(children);

  useEffect(() => {
    if (held === children) return;
    const timer = setTimeout(() => startTransition(() => hold(children)), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [held, children]);
  return isCovered ? held : children;
}
