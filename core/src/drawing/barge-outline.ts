import { boxImmersion, IN_PER_FT } from '../model';
import type { Hull } from '../rules';
import { slab, symmetric, type Outline, type Part } from './outline';

const COAMING_THICKNESS_IN = 10;

/** A barge's figures do not name its ends, but a rake costs a few per cent of a box's tons per inch. */
function isRaked({ barge }: Hull): boolean {
  return barge.tonsPerInchImmersion < 0.98 * boxImmersion(barge);
}

export function bargeOutline(hull: Hull): Outline {
  const { barge, lengthIn, widthIn } = hull;
  const isHopper = barge.kind === 'hopper';
  const mainDeckIn = isHopper ? (barge.hopperDepthFt ?? 0) * IN_PER_FT : 0;
  const depthIn = barge.hullDepthFt * IN_PER_FT;
  const keelIn = mainDeckIn - depthIn;
  const coamingIn = mainDeckIn + (barge.coamingFt ?? 0) * IN_PER_FT;
  const endsIn = Math.max(0, barge.lengthFt * IN_PER_FT - lengthIn);
  const raked = isRaked(hull);
  const bowIn = -endsIn * (raked && isHopper ? 0.75 : 0.5);
  const sternIn = bowIn + lengthIn + endsIn;
  const rakeIn = raked ? Math.min(2 * depthIn, isHopper ? -bowIn : lengthIn / 4) : 0;
  const headlogIn = mainDeckIn - depthIn / 5;
  const centreIn = widthIn / 2;
  const halfBeamIn = Math.max(barge.widthFt * IN_PER_FT, widthIn) / 2;
  const cornerIn = Math.min(halfBeamIn / 6, endsIn / 4);
  const wall = coamingIn > mainDeckIn ? COAMING_THICKNESS_IN : 0;

  // prettier-ignore
  const side: Part[] = [
    {
      role: 'rig',
      points: [
        bowIn, mainDeckIn, sternIn, mainDeckIn, sternIn, keelIn, bowIn + rakeIn, keelIn,
        bowIn + rakeIn * 0.6, keelIn + depthIn * 0.12, bowIn + rakeIn * 0.25, keelIn + depthIn * 0.42, bowIn, headlogIn,
      ],
    },
    ...(wall ? [slab('deck', -wall, lengthIn + wall, mainDeckIn, coamingIn)] : []),
    coamingIn > 0 ? slab('hold', 0, lengthIn, 0, coamingIn) : slab('deck', 0, lengthIn, -depthIn / 12, 0),
  ];
  // prettier-ignore
  const top: Part[] = [
    symmetric('rig', centreIn, [
      [bowIn, halfBeamIn - cornerIn], [bowIn + cornerIn * (raked ? 2 : 1), halfBeamIn], [sternIn, halfBeamIn],
    ]),
    ...(wall ? [slab('deck', -wall, lengthIn + wall, -wall, widthIn + wall)] : []),
    slab('hold', 0, lengthIn, 0, widthIn),
  ];
  return {
    axleGroupsIn: [],
    frame: hull.segments,
    fromIn: bowIn,
    toIn: sternIn,
    top: { parts: top, lowIn: centreIn - halfBeamIn, highIn: centreIn + halfBeamIn },
    side: { parts: side, lowIn: keelIn, highIn: coamingIn },
  };
}
