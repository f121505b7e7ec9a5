import type { LoadReport } from '../rules';
import { drawKey } from './key';
import type { Drawing, ViewOptions } from './shapes';
import { drawSideView } from './side-view';
import { drawTopView } from './top-view';
import { readableSpans } from './zoom';

/** Both views and their key. Paper cannot zoom, so stretches too crowded to number are also drawn enlarged. */
export function drawForPaper(report: LoadReport, options: ViewOptions): Drawing[] {
  const top = drawTopView(report, options);
  const middlesIn = report.boxes
    .filter(({ key }) => top.unnumbered.includes(key))
    .map((box) => box.xIn + box.alongIn / 2);
  const stretches = (middlesIn.length > 0 ? readableSpans(report, options) : []).filter(({ fromIn, toIn }) =>
    middlesIn.some((middleIn) => middleIn >= fromIn && middleIn <= toIn),
  );
  return [
    top,
    drawSideView(report, { ...options, withoutRuler: true }),
    drawKey(report, options),
    ...stretches.map((span) => drawTopView(report, { ...options, span }, 'TOP VIEW, ENLARGED')),
  ];
}
