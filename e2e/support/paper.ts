import { execFileSync } from 'node:child_process';

import { test, type Page } from '@playwright/test';

/** Taps a button that prints, and resolves when its document reaches the print dialog, which is kept shut. */
export async function tapPrint(page: Page, buttonName: string) {
  const waiting = await page.evaluateHandle(() => ({
    printed: new Promise<Document>((resolve) =>
      document.addEventListener(
        'load',
        ({ target }) => {
          if (!(target instanceof HTMLIFrameElement)) return;
          target.contentWindow!.print = () => resolve(target.contentDocument!);
        },
        { capture: true },
      ),
    ),
  }));
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return waiting.evaluateHandle(({ printed }) => printed);
}

export async function printedHtml(page: Page, buttonName: string): Promise<string> {
  const printed = await tapPrint(page, buttonName);
  return printed.evaluate(({ documentElement }) => `<!doctype html>${documentElement.outerHTML}`);
}

/** Prints that document to a real PDF, with backgrounds off as in a print dialog, and reads it back with Poppler. */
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
