import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS = 10;

/** Real touches, which the browser may take for a scroll. The test needs `hasTouch`. */
export async function fingersOn(page: Page) {
  const device = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  const fingers = {
    press: (...points: Point[]) => send('touchStart', points),
    /** The browser hands a move to the page with its next frame, and the page has drawn it by the one after. */
    async move(...points: Point[]) {
      await send('touchMove', points);
      await page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
    },
    lift: () => send('touchEnd', []),
    /** Through `at(0)` to `at(10)`, and stays down. */
    async slide(at: (step: number) => Point[]) {
      await fingers.press(...at(0));
      for (let step = 1; step <= STEPS; step++) await fingers.move(...at(step));
    },
    async swipe(at: (step: number) => Point[]) {
      await fingers.slide(at);
      await fingers.lift();
    },
  };
  return fingers;
}
