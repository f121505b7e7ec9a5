import { createContext, use, useLayoutEffect } from 'react';

/** Tells the folded section around a field that it has an error. What it returns takes that back. */
export const ReportError = createContext<(() => () => void) | null>(null);

/** Keeps any folded section around this component open while `hasError`. */
export function useUnfoldOnError(hasError: boolean): void {
  const report = use(ReportError);
  useLayoutEffect(() => (hasError ? report?.() : undefined), [hasError, report]);
}
