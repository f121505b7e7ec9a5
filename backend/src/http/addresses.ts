import { isIP } from 'node:net';

import proxyAddr from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** Fastify's own parser takes `1` for the address 0.0.0.1, so each address must also be written out in full. */
export function isProxyList(text: string): boolean {
  const entries = text.split(',').map((entry) => entry.trim());
  try {
    proxyAddr.compile(entries);
  } catch {
    return false;
  }
  return entries.every((entry) => NAMED_RANGES.includes(entry) || isIP(entry.split('/')[0]));
}

function withoutPort(entry: string): string {
  return isIP(entry) ? entry : entry.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1');
}

/** Some proxies forward `address:port`, which is neither the same client twice nor a proxy that is trusted. */
export function dropForwardedPorts(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ raw: { headers } }) => {
    const forwarded = headers['x-forwarded-for'];
    if (typeof forwarded !== 'string') return;
    headers['x-forwarded-for'] = forwarded
      .split(',')
      .map((entry) => withoutPort(entry.trim()))
      .join(',');
  });
}

/** One IPv6 subscriber holds a whole /64, so that counts as one address. So does all that is no address. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}
