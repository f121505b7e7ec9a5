import { logoReplySchema } from '@truckload/core/sync';
import { fromByteArray } from 'base64-js';

import { logoPart } from '@/platform/logo-part';
import type { PickedFile } from '@/platform/pick-file';

import { noAnswer } from './api-error';
import { request, send } from './client';

/** A 10 MB photograph cannot cross a weak signal within the usual timeout. */
const UPLOAD_TIMEOUT_MS = 120_000;
const PICTURE_TYPES = ['image/png', 'image/jpeg'];

export const logoApi = {
  /** Resolves to the new logo's address. */
  async upload(token: string, file: PickedFile): Promise<string> {
    const data = new FormData();
    data.append('logo', logoPart(file));
    const call = { method: 'POST', url: '/company/logo', token, data, timeout: UPLOAD_TIMEOUT_MS } as const;
    return (await request(call, logoReplySchema)).logoUrl;
  },

  /** Resolves to a data URI. */
  async download(token: string, logoUrl: string): Promise<string> {
    const { data, headers } = await send({ method: 'GET', url: logoUrl, token, responseType: 'arraybuffer' });
    const type = String(headers['content-type']);
    if (!PICTURE_TYPES.includes(type)) throw noAnswer('foreign-reply');
    return `data:${type};base64,${fromByteArray(new Uint8Array(data as ArrayBuffer))}`;
  },
};
