import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { billsHtml, planWorkbook, type Paperwork } from '@truckload/core/documents';
import { EMPTY_SHIPPING, type Stacked } from '@truckload/core/model';

interface DocumentRequest {
  name: string;
  stacked: Stacked;
  xlsxPath?: string;
  billsPath?: string;
  /** From a job file: its units, its parties and the id that numbers its bills. */
  job?: Paperwork['job'];
  /** From a list: the rows that could not be read. */
  badRows?: Paperwork['job']['badRows'];
}

/** A bare list has no id, so its bills are numbered after its contents. */
function jobOfList({ name, stacked: { input }, badRows = [] }: DocumentRequest): Paperwork['job'] {
  const id = createHash('sha256')
    .update(JSON.stringify([name, input]))
    .digest('hex');
  return { id, name, units: 'imperial', shipping: EMPTY_SHIPPING, badRows, badRowCount: badRows.length };
}

async function save(path: string, content: string | Uint8Array): Promise<void> {
  try {
    await writeFile(path, content);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(`Can't write ${path}. ${code === 'ENOENT' ? 'There is no such folder.' : message}`, {
      cause: error,
    });
  }
}

export async function writeDocuments(request: DocumentRequest): Promise<void> {
  const { stacked, xlsxPath, billsPath, job } = request;
  const paperwork: Paperwork = {
    job: job ?? jobOfList(request),
    stacked,
    isStale: false,
    loadIndexes: null,
    companyName: '',
    logoDataUri: null,
    printedAt: new Date(),
  };
  if (xlsxPath) await save(xlsxPath, await planWorkbook(paperwork));
  if (billsPath) await save(billsPath, billsHtml(paperwork));
}
