import { IN_PER_FT, LB_PER_TON, type Barge } from '../model';

export const AIR_CLEARANCE_NOTE = 'Air clearance assumes level trim and leaves out the towboat.';

/** Square feet of waterplane that one ton sinks by an inch, in fresh water. */
const SQ_FT_PER_TON_INCH = 385;

/** The tons per inch of a plain box of the barge's length and width. */
export function boxImmersion({ lengthFt, widthFt }: Barge): number {
  return (lengthFt * widthFt) / SQ_FT_PER_TON_INCH;
}

export function bargeDraftFt(barge: Barge, cargoLb: number): number {
  return barge.lightDraftFt + cargoLb / LB_PER_TON / barge.tonsPerInchImmersion / IN_PER_FT;
}

/** A barge is full at its tons or at its draft, whichever comes first. */
export function bargeCapacityLb(barge: Barge): number {
  const tonsToMaxDraft = (barge.maxDraftFt - barge.lightDraftFt) * IN_PER_FT * barge.tonsPerInchImmersion;
  return Math.min(barge.maxTons, tonsToMaxDraft) * LB_PER_TON;
}

/** From the water to the highest point, which under a low cargo is the barge's own coaming. */
export function airClearanceFt(barge: Barge, cargoLb: number, tallestStackIn: number): number {
  const freeboardFt = barge.hullDepthFt - bargeDraftFt(barge, cargoLb);
  const cargoAboveDeckFt = tallestStackIn / IN_PER_FT - (barge.hopperDepthFt ?? 0);
  return freeboardFt + Math.max(barge.coamingFt ?? 0, cargoAboveDeckFt);
}
