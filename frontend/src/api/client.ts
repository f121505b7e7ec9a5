import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Platform } from 'react-native';
import type { z } from 'zod';

import { noAnswer, toApiError } from './api-error';

const client = create({
  timeout: 10_000,
  transitional: { clarifyTimeoutError: true },
  // Expo's fetch takes no file parts in a form, and React Native's XMLHttpRequest does.
  adapter: 'xhr',
  // So that no address in a reply can lead the token to another host.
  allowAbsoluteUrls: false,
});

export interface Call extends Pick<AxiosRequestConfig, 'data' | 'params' | 'responseType' | 'timeout'> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  url: string;
  token?: string;
}

function apiAddress(): string {
  const address = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' && window.location.origin);
  if (!address) throw noAnswer('no-address');
  return address;
}

/** Rejects with an ApiError. */
export async function send({ token, ...call }: Call): Promise<AxiosResponse<unknown>> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return client.request({ ...call, baseURL: apiAddress(), headers }).catch((error: unknown) => {
    throw toApiError(error);
  });
}

export async function request<T>(call: Call, replySchema: z.ZodType<T>): Promise<T> {
  const reply = replySchema.safeParse((await send(call)).data);
  if (!reply.success) throw noAnswer('foreign-reply');
  return reply.data;
}

/** For calls answered with no content. A captive portal's 200 is not that answer. */
export async function command(call: Call): Promise<void> {
  if ((await send(call)).status !== 204) throw noAnswer('foreign-reply');
}
