import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_PX = 44;
const TARGET_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'menuitem', 'option'];
const TARGETS = ['a[href]', 'button', 'input', 'textarea', ...TARGET_ROLES.map((role) => `[role=${role}]`)];

async function seriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

function smallTargets(page: Page) {
  return page.locator(TARGETS.join()).evaluateAll(
    (elements, min) =>
      elements.flatMap((element) => {
        // A piece in a drawing is as large as its scale makes it; its table row is the full-size target.
        if (!element.checkVisibility() || element.closest('svg, [aria-hidden=true]')) return [];
        const box = element.getBoundingClientRect();
        const [width, height] = [Math.round(box.width), Math.round(box.height)];
        const name = element.getAttribute('aria-label') ?? element.textContent;
        return width < min || height < min ? [`"${name}" is ${width} x ${height} px`] : [];
      }),
    MIN_TARGET_PX,
  );
}

/** Nothing serious in axe, and nothing to tap under 44 px. Retries, so that a sheet can finish opening. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(async () => [...(await seriousViolations(page)), ...(await smallTargets(page))])
    .toEqual([]);
}
