import { openListFile, readList } from '@truckload/core/lists';

import { hostData, printLine } from '../host';

Promise.all(
  hostData<number[][]>().map(async (file) => readList((await openListFile(new Uint8Array(file)))[0])),
).then(
  (readings) => printLine(JSON.stringify(readings)),
  (error: Error) => printLine(String(error.stack)),
);
