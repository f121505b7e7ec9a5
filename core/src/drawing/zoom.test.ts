import { expect, it } from 'vitest';

import { drawTopView, openingSpan, panSpan, spanLength, spanShowing, wholeSpan, zoomSpan } from '.';
import { crowdedBarge, reportOf } from './testing/reports';
import { wordsOf } from './testing/shapes';
import { readableSpans } from './zoom';

const PHONE = { units: 'imperial', width: 340 } as const;
const barge = crowdedBarge(80);
const whole = wholeSpan(barge);

it('holds still the point under the fingers', () => {
  const zoomed = zoomSpan(barge, whole, 4, 0.25);
  expect(spanLength(zoomed)).toBeCloseTo(spanLength(whole) / 4);
  expect(zoomed.fromIn + spanLength(zoomed) / 4).toBeCloseTo(whole.fromIn + spanLength(whole) / 4);
});

it('stops at the whole vehicle, at its ends, and at the closest zoom', () => {
  const zoomed = zoomSpan(barge, whole, 4);
  expect(zoomSpan(barge, zoomed, 0.01)).toEqual(whole);
  expect(panSpan(barge, zoomed, -99).fromIn).toBe(whole.fromIn);
  expect(panSpan(barge, zoomed, 99).toIn).toBeCloseTo(whole.toIn);
  expect(spanLength(zoomSpan(barge, whole, 1e6))).toBeCloseTo(0.6 * 35 * 12);
});

it('moves to a piece only when it is out of view', () => {
  const bow = zoomSpan(barge, whole, 4, 0);
  const last = barge.boxes[79];
  expect(spanShowing(barge, bow, barge.boxes[0])).toBe(bow);
  const moved = spanShowing(barge, bow, last);
  expect(moved.fromIn).toBeLessThan(last.xIn);
  expect(moved.toIn).toBeGreaterThan(last.xIn + last.alongIn);
});

it('cuts a barge of 80 into stretches that number every piece on a phone', () => {
  expect(drawTopView(barge, PHONE).unnumbered).toHaveLength(80);
  const numbers = readableSpans(barge, PHONE).flatMap((span) =>
    wordsOf(drawTopView(barge, { ...PHONE, span }), 'number'),
  );
  expect(new Set(numbers)).toEqual(new Set(barge.boxes.map((_, i) => `${i + 1}`)));
});

it('opens a crowded deck at its front, and any other load whole', () => {
  const truck = reportOf('starter-flatbed-48', [{ mark: 'A', size: [200, 90, 30], at: [100, 6] }]);
  expect(openingSpan(truck, PHONE)).toEqual(wholeSpan(truck));
  expect(openingSpan(barge, PHONE).fromIn).toBeLessThan(0);
  expect(openingSpan(barge, PHONE).toIn).toBeLessThan(whole.toIn / 2);
});
