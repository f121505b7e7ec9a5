import { useEffect, useEffectEvent } from 'react';

interface Guard {
  mayLeave: () => Promise<boolean>;
  state: unknown;
  url: string;
}

const guards: Guard[] = [];

// A window calls its listeners in the order that they were added, so this one is added before the router's.
addEventListener('popstate', async (event) => {
  if (guards.length === 0 || !event.isTrusted) return;
  event.stopImmediatePropagation();
  for (const { mayLeave, state, url } of [...guards].reverse()) {
    if (!(await mayLeave())) return history.pushState(state, '', url);
  }
  dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
});

/**
 * Puts the browser's Back and Forward to `mayLeave`. The router answers them by resetting its whole state,
 * which asks no nested screen, so it hears of the step only once that is allowed.
 */
export function useHistoryGuard(isOn: boolean, mayLeave: () => Promise<boolean>): void {
  const ask = useEffectEvent(mayLeave);
  useEffect(() => {
    if (!isOn) return;
    const guard = { mayLeave: () => ask(), state: history.state, url: location.href };
    guards.push(guard);
    return () => void guards.splice(guards.indexOf(guard), 1);
  }, [isOn]);
}
