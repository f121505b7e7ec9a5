import { File } from 'expo-file-system';

import { printDocument, sharePdf } from './print';
import { asInExpoGo } from './testing/native-files';
import { fakeNativeOutput, PDF_BYTES, PRINTED_URI } from './testing/native-output';

const paper = { name: 'A/B load plan', html: '<p>Plan</p>' };
const margins = { top: 36, right: 36, bottom: 36, left: 36 };
const coded = (code: string) => Object.assign(new Error(code), { code });

it('shares the PDF under its own name and removes the unnamed copy', async () => {
  const native = fakeNativeOutput();
  await sharePdf(paper);
  expect(native.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: paper.html, margins, textZoom: 100 }),
  );
  expect(native.shared).toMatchObject([
    { name: 'A-B load plan.pdf', bytes: PDF_BYTES, options: { mimeType: 'application/pdf' } },
  ]);
  expect(new File(PRINTED_URI).exists).toBe(false);
});

it("shares the PDF in Expo Go, where the printer's own file may be out of reach", async () => {
  const native = fakeNativeOutput();
  await asInExpoGo(() => sharePdf(paper));
  expect(native.shared).toMatchObject([{ bytes: PDF_BYTES }]);
});

it('shares nothing when the PDF cannot be made', async () => {
  const native = fakeNativeOutput();
  native.printToFileAsync.mockRejectedValue(coded('ERR_PDF_NOT_RENDERED'));
  await expect(sharePdf(paper)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
  expect(native.shared).toEqual([]);
});

it('opens the print dialog with the margins that iOS needs', async () => {
  const native = fakeNativeOutput();
  await printDocument(paper);
  expect(native.print).toHaveBeenCalledWith(expect.objectContaining({ html: paper.html, margins }));
});

it('takes a closed dialog for no failure, and reports any other', async () => {
  const { print } = fakeNativeOutput();
  print.mockRejectedValueOnce(coded('ERR_PRINT_INCOMPLETE'));
  await expect(printDocument(paper)).resolves.toBeUndefined();
  print.mockRejectedValueOnce(coded('ERR_PRINTING_JOB_FAILED'));
  await expect(printDocument(paper)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
