import { openingSpan, spanLength, spanShowing, wholeSpan } from '@truckload/core/drawing';
import type { Span, ViewOptions } from '@truckload/core/drawing';
import type { Placement } from '@truckload/core/model';
import type { LoadReport } from '@truckload/core/rules';
import { useState } from 'react';

export interface Viewport {
  span: Span;
  /** Null shows every tier. */
  tier: number | null;
  /** How far across the view the selected piece lies, from 0 to 1; the middle if it is not in view. */
  focus: number;
  moveTo: (next: (span: Span) => Span) => void;
  showTier: (tier: number | null) => void;
}

/** What part of the load is on show. It opens close enough to number every piece, and follows the selection. */
export function useViewport(report: LoadReport, options: ViewOptions): Viewport {
  const whole = wholeSpan(report);
  /** Null is the whole vehicle, which grows when a piece is dragged past its tail. */
  const ifZoomed = (span: Span): Span | null => (spanLength(span) < spanLength(whole) ? span : null);
  const [zoomed, setZoomed] = useState(() => ifZoomed(openingSpan(report, options)));
  const span = (zoomed && ifZoomed(zoomed)) ?? whole;
  const moveTo: Viewport['moveTo'] = (next) => setZoomed((now) => ifZoomed(next(now ?? whole)));
  const [chosenTier, showTier] = useState<number | null>(null);
  const [followed, setFollowed] = useState<Placement>();
  const box = report.boxes.find(({ key }) => key === options.selectedKey);

  if (box?.placement !== followed) {
    setFollowed(box?.placement);
    if (box) setZoomed(ifZoomed(spanShowing(report, span, box)));
    if (box && chosenTier !== null) showTier(box.tier);
  }
  // A move can take away the last piece of the chosen tier.
  const tier = report.boxes.some((box) => box.tier === chosenTier) ? chosenTier : null;
  const across = box ? (box.xIn + box.alongIn / 2 - span.fromIn) / spanLength(span) : -1;
  return { span, tier, focus: across >= 0 && across <= 1 ? across : 0.5, moveTo, showTier };
}
