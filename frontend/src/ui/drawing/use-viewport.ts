import { openingSpan, spanLength, spanShowing, type Span, type ViewOptions } from '@truckload/core/drawing';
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
  const [span, moveTo] = useState(() => openingSpan(report, options));
  const [chosenTier, showTier] = useState<number | null>(null);
  const [followedKey, setFollowedKey] = useState<ViewOptions['selectedKey']>(null);
  const box = report.boxes.find(({ key }) => key === options.selectedKey);

  if (options.selectedKey !== followedKey) {
    setFollowedKey(options.selectedKey);
    if (box) moveTo(spanShowing(report, span, box));
    if (box && chosenTier !== null) showTier(box.tier);
  }
  // A move can take away the last piece of the chosen tier.
  const tier = report.boxes.some((box) => box.tier === chosenTier) ? chosenTier : null;
  const across = box ? (box.xIn + box.alongIn / 2 - span.fromIn) / spanLength(span) : -1;
  return { span, tier, focus: across >= 0 && across <= 1 ? across : 0.5, moveTo, showTier };
}
