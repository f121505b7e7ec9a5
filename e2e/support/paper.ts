import { execFileSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

/** Taps a button that prints, and returns the HTML that reached the print dialog, which is kept shut. */
export async function printedHtml(page: Page, buttonName: string): Promise<string> {
  const printed = await page.evaluateHandle(() => {
    const result = { html: '' };
    document.addEventListener(
      'load',
      ({ target }) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow!.print = () => {
          result.html = `<!doctype html>${target.contentDocument!.documentElement.outerHTML}`;
        };
      },
      { capture: true },
    );
    return result;
  });
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect
    .poll(() => printed.evaluate(({ html }) => html.length), { intervals: [20], timeout: 120_000 })
    .toBeGreaterThan(0);
  return printed.evaluate(({ html }) => html);
}

/** Prints that HTML to a real PDF, with backgrounds off as in a print dialog, and reads it back with Poppler. */
export async function printedPdf(page: Page, buttonName: string) {
  const html = await printedHtml(page, buttonName);
  const path = test.info().outputPath(`${buttonName}.pdf`);
  const paper = await page.context().newPage();
  await paper.setContent(html);
  await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();

  const read = (program: string, ...args: string[]) =>
    execFileSync(program, args, { encoding: 'utf8', maxBuffer: 2 ** 28 });
  const pages = read('pdftotext', '-layout', path, '-').split('\f').slice(0, -1);
  const images = [...read('pdfimages', '-list', path).matchAll(/^ *(\d+) +\d+ +image/gm)];
  return {
    pages: pages.map((text) => text.replace(/\s+/g, ' ')),
    /** The number of each page that shows a picture, once for each picture. */
    imagePages: images.map(([, pageNo]) => Number(pageNo)),
    pageSize: /Page size: +(.*)/.exec(read('pdfinfo', path))?.[1],
  };
}
