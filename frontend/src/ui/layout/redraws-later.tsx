import { useDeferredValue, type ReactNode } from 'react';

/** Lets a tap be answered first: a change to the children is drawn in a frame after. */
export function RedrawsLater({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
