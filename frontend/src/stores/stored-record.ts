import { readFormat, versionOf, type Format } from '@truckload/core/formats';

/** Null where there is no text, or it is damaged or from a later release. */
export function parseRecord<Value>(format: Format<Value>, text: string | null): Value | null {
  if (text === null) return null;
  try {
    const reading = readFormat(format, JSON.parse(text));
    return 'value' in reading ? reading.value : null;
  } catch {
    return null;
  }
}

export function recordText<Value>(format: Format<Value>, value: Value): string {
  return JSON.stringify({ version: versionOf(format), ...value });
}

export class DeviceStorageError extends Error {
  constructor(cause: unknown) {
    super("This device's storage is full or can't be used. Free some space and try again.", { cause });
  }
}

/** Gives a failure of the device's store a message that is fit to show. */
export function onDevice<T>(work: Promise<T>): Promise<T> {
  return work.catch((error: unknown) => {
    throw new DeviceStorageError(error);
  });
}
