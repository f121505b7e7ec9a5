import type { z } from 'zod';

/** Null where the text is damaged or in another format. */
export function parseRecord<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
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
