import type { Page } from '@playwright/test';

import { piece } from './jobs';

export const loadCards = (page: Page) => page.getByRole('button', { name: /^Load \d+/ });

/** Screens under the top one stay mounted, with their text. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const findBox = (page: Page) => page.getByRole('searchbox', { name: 'Find a piece by mark' });

/** Crates of many sizes, which no search packs down to the lower bound. */
export function mixedCrates(count: number) {
  return Array.from({ length: count }, (_, i) =>
    piece(`C-${i + 1}`, {
      lengthIn: 50 + ((i * 37) % 190),
      widthIn: 30 + ((i * 53) % 68),
      heightIn: 30 + ((i * 29) % 60),
      weightLb: 500 + ((i * 977) % 9000),
    }),
  );
}
