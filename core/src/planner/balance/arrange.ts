import { clamp } from '../../model';
import {
  CG_BAND,
  evaluateLoad,
  isOutOfLevel,
  type CgWindow,
  type Evaluation,
  type Vehicle,
} from '../../rules';
import type { Context } from '../context';
import { PER_LOAD_EVALUATED, PER_PIECE_EVALUATED } from '../costs';
import { drawPoint } from '../effort';
import type { Stowage } from '../packing/stowage';
import { layoutOf, placementsOf, type Layout } from './layout';
import { AS_ONE, isSteady, MOST_SLID, steer, steerInto, windowOf } from './settle';
import { centre, measureShift, measureTravel, slideBy } from './slide';

/** Kept between the centre of gravity and the edge of its window, since no list gives exact weights. */
const MARGIN_IN = 18;

/** Mid-deck, moved as far as the axles need. Where both groups cannot be met, they share the excess. */
export function idealCgIn({ lengthIn }: Vehicle, { fromIn, toIn }: CgWindow): number {
  const marginIn = Math.min(MARGIN_IN, (toIn - fromIn) / 2);
  const forAxlesIn = clamp(lengthIn / 2, fromIn + marginIn, toIn - marginIn);
  return clamp(forAxlesIn, CG_BAND.from * lengthIn, CG_BAND.to * lengthIn);
}

function slideToward(layout: Layout, isAlong: boolean, target: number, isAsOne: boolean): void {
  const miss = target - (isAlong ? layout.cgAlong : layout.cgAcross);
  const range = (isAsOne ? measureShift : measureTravel)(layout, isAlong, miss < 0);
  if (range > 0) slideBy(layout, isAlong, clamp(miss / range, -1, 1));
}

/** `tidy` closes the gaps and centres each tier; `asOne` lets no stack slide away from another. */
type Manner = 'tidy' | 'asPacked' | 'asOne';

/** The load with its centre of gravity as near the ideal as it will go. */
function aimedAtIdeal(context: Context, load: Stowage, window: CgWindow, manner: Manner): Layout {
  const layout = layoutOf(load, context.effort);
  const { vehicle } = load.rig.supply;
  const [isTidy, isAsOne] = [manner === 'tidy', manner === 'asOne'];
  const seed = drawPoint(context.effort) + (isAsOne ? AS_ONE : 0);
  const idealIn = idealCgIn(vehicle, window);
  const nearIn = Math.max(0, Math.min(idealIn - window.fromIn, window.toIn - idealIn) / 2);
  // Mirrors come first, while every piece still lies on the floor that it was packed on.
  steer(layout, true, idealIn - nearIn, idealIn + nearIn, seed);
  if (isTidy) centre(layout, true);
  slideToward(layout, true, idealIn, isAsOne);
  const middleIn = vehicle.widthIn / 2;
  if (isTidy) centre(layout, false);
  steer(layout, false, middleIn - window.sideIn / 3, middleIn + window.sideIn / 3, seed);
  slideToward(layout, false, middleIn, isAsOne);
  return layout;
}

/** How far the layout is from having no warning; 0 if it has none. */
function penaltyOf(layout: Layout, { fromIn, toIn, sideIn }: CgWindow, leans: boolean): number {
  const { lengthIn, widthIn } = layout.rig.supply.vehicle;
  const along = Math.max(fromIn - layout.cgAlong, layout.cgAlong - toIn) / lengthIn;
  const across = (Math.abs(layout.cgAcross - widthIn / 2) - sideIn) / widthIn;
  const counted = (excess: number): number => (excess > 1e-9 ? 1 + excess : 0);
  return (
    counted(along) +
    counted(across) +
    (leans && !isSteady(layout.rig, layout.blocks[layout.blocks.length - 1], layout.effort) ? 1 : 0)
  );
}

/** Where the load's pieces ride: tidy and centred if that raises no warning, and otherwise as the search settled it. */
export function arrange(context: Context, load: Stowage): { layout: Layout; penalty: number } {
  const window = windowOf(load);
  const asSettled = (): Layout => {
    const layout = layoutOf(load, context.effort);
    steerInto(layout, window, Math.max(0, load.settledBy));
    return layout;
  };
  const manners: Manner[] = load.count > MOST_SLID ? ['asOne'] : ['tidy', 'asPacked', 'asOne'];
  const ways = [
    ...manners.map((manner) => (): Layout => aimedAtIdeal(context, load, window, manner)),
    asSettled,
  ];
  let best = { layout: null as Layout | null, penalty: Infinity };
  for (const way of ways) {
    const layout = way();
    const penalty = penaltyOf(layout, window, load.leans);
    // A barge may never be left out of level to steady a stack.
    const isRuledOut =
      way !== asSettled && load.count > 1 && isAfloat(load) && penaltyOf(layout, window, false) > 0;
    if (penalty < best.penalty && !isRuledOut) best = { layout, penalty };
    if (best.penalty === 0) break;
  }
  return best as { layout: Layout; penalty: number };
}

function isAfloat(load: Stowage): boolean {
  return load.rig.supply.vehicle.kind === 'barge';
}

export function evaluateLayout(context: Context, layout: Layout): Evaluation {
  context.effort.work += PER_LOAD_EVALUATED + PER_PIECE_EVALUATED * layout.blocks.length;
  return evaluateLoad(context.input, layout.rig.supply.vehicle, placementsOf(layout));
}

/** Whether a plan may hold the evaluated load. */
export function isSound(evaluation: Evaluation): boolean {
  return evaluation.faults.length === 0 && !isOutOfLevel(evaluation);
}
