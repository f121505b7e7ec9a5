import type { LoadReport } from '../rules';
import { drawKey } from './key';
import type { Drawing, ViewOptions } from './shapes';
import { drawSideView } from './side-view';
import { drawTopView } from './top-view';
import { readableSpans } from './zoom';

/** Both views and their key. Paper cannot zoom, so a crowded deck is also drawn enlarged, stretch by stretch. */
export function drawForPaper(report: LoadReport, options: ViewOptions): Drawing[] {
  const top = drawTopView(report, options);
  const stretches = top.unnumbered.length > 0 ? readableSpans(report, options) : [];
  return [
    top,
    drawSideView(report, options),
    drawKey(report, options),
    ...stretches.map((span) => drawTopView(report, { ...options, span })),
  ];
}
