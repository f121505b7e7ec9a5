import type { DragStep, Grip, Trial } from '@truckload/core/planner';
import { create } from 'zustand';

export interface Held {
  trial: Trial | DragStep;
  /** A kept pile shows until the load is drawn again, and a refused one until it is dismissed. */
  phase: 'dragged' | 'kept' | 'refused';
  /** Why it was not kept. */
  refusal?: string;
}

// Apart from the screen's own state, so that a step of a drag redraws only the pile and its figures.
const useStore = create<{ held: Held | null }>(() => ({ held: null }));

export function setHeld(held: Held | null): void {
  useStore.setState({ held });
}

export function heldNow(): Held | null {
  return useStore.getState().held;
}

/** Null once the selection or the load has changed, since each makes a new grip. */
export function useHeld(grip: Grip, phase?: Held['phase']): Held | null {
  return useStore(({ held }) =>
    held?.trial.grip === grip && (!phase || held.phase === phase) ? held : null,
  );
}
