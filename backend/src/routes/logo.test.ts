import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { MAX_LOGO_BYTES } from '@truckload/core/sync';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { Client, logoForm } from '../testing/client';
import { ENGINES } from '../testing/databases';
import { picture } from '../testing/pictures';
import { serverForSuite } from '../testing/test-server';

describe.each(ENGINES)('the logo on %s', (engine) => {
  const server = serverForSuite(engine);

  test('is scaled down, keeps its transparency, and is served to members', async () => {
    const admin = await server.guest.signUp();
    const member = await admin.addMember();
    expect((await member.call('GET', '/company/logo')).status).toBe(404);
    const { logoUrl } = await admin.ok(
      'POST',
      '/company/logo',
      logoForm(await picture(3000, 1000, '#0f08').png().toBuffer()),
    );
    expect((await member.ok('GET', '/company')).logoUrl).toBe(logoUrl);
    const { body, headers } = await member.call('GET', logoUrl);
    expect([headers.get('content-type'), headers.get('cache-control')]).toEqual(['image/png', 'no-store']);
    expect(await sharp(body).metadata()).toMatchObject({ width: 640, height: 213, hasAlpha: true });
  });

  test('is judged by content, turned upright and stripped of metadata, and gets a new URL', async () => {
    const admin = await server.guest.signUp();
    const first = await admin.ok('POST', '/company/logo', logoForm(await picture().png().toBuffer()));
    const photo = await picture(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { logoUrl } = await admin.ok('POST', '/company/logo', logoForm(photo, '../named-wrongly.png'));
    expect(logoUrl).not.toBe(first.logoUrl);
    const { body, headers } = await admin.call('GET', logoUrl);
    expect(headers.get('content-type')).toBe('image/jpeg');
    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  test('is turned upright as a PNG too', async () => {
    const admin = await server.guest.signUp();
    const halves = picture(1000, 400, 'red').extend({ right: 1000, background: 'blue' });
    await admin.ok(
      'POST',
      '/company/logo',
      logoForm(await halves.withMetadata({ orientation: 6 }).png().toBuffer()),
    );
    const logo = sharp(await admin.ok('GET', '/company/logo'));
    expect(await logo.metadata()).toMatchObject({ width: 64, height: 320 });
    const pixels = await logo.raw().toBuffer();
    const topRight = 63 * 4;
    expect([...pixels.subarray(topRight, topRight + 3), ...pixels.subarray(-4, -1)]).toEqual([
      255, 0, 0, 0, 0, 255,
    ]);
  });

  test('may be exactly 10 MB, and stays when an upload is refused', async () => {
    const admin = await server.guest.signUp();
    const png = await picture(400, 400).png().toBuffer();
    const paddedTo = (size: number) => logoForm(Buffer.concat([png], size));
    const { logoUrl } = await admin.ok('POST', '/company/logo', paddedTo(MAX_LOGO_BYTES));
    const before = await admin.ok('GET', logoUrl);

    const uploads: [unknown, number][] = [
      [paddedTo(MAX_LOGO_BYTES + 1), 413],
      [logoForm('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415],
      [logoForm(await picture().webp().toBuffer()), 415],
      [logoForm(await picture(9000, 8000).png({ compressionLevel: 1 }).toBuffer()), 415],
      [logoForm(png.subarray(0, png.length / 2)), 415],
      [logoForm(''), 415],
      [new FormData(), 400],
      [{ logo: 'text' }, 400],
    ];
    for (const [upload, status] of uploads) {
      expect(await admin.call('POST', '/company/logo', upload)).toMatchObject({
        status,
        body: { message: expect.stringContaining('logo') },
      });
    }
    const mislabelled = new Client(admin.url, admin.token, {
      'content-type': 'multipart/form-data; boundary=x',
    });
    expect((await mislabelled.call('POST', '/company/logo', 'no parts')).status).toBe(400);

    expect((await admin.ok('GET', '/company')).logoUrl).toBe(logoUrl);
    expect(await admin.ok('GET', logoUrl)).toEqual(before);
  });

  test('is refused, with the reason, where decoding it would take too much memory', async () => {
    const admin = await server.guest.signUp();
    const upload = async (bytes: Promise<Buffer>) =>
      admin.call('POST', '/company/logo', logoForm(await bytes));
    const interlaced = (side: number) =>
      picture(side, side).toColourspace('rgb16').png({ progressive: true, compressionLevel: 1 }).toBuffer();
    for (const bytes of [interlaced(3200), picture(40_000, 10).png().toBuffer()]) {
      expect(await upload(bytes)).toMatchObject({
        status: 413,
        body: { message: expect.stringContaining('too many pixels') },
      });
    }
    expect((await upload(interlaced(500))).status).toBe(200);
    expect((await upload(picture(8064, 6048).jpeg().toBuffer())).status).toBe(200);
  });

  test('is taken from several senders at once, and after others have given up half way', async () => {
    const admin = await server.guest.signUp();
    const headers = {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 1e6,
    };
    const quitters = Array.from({ length: 12 }, () => {
      const upload = request(`${admin.url}/company/logo`, { method: 'POST', headers }).on('error', () => {});
      upload.write('--x\r\nContent-Disposition: form-data; name="logo"; filename="a.png"\r\n\r\nPNG');
      return upload;
    });
    await setTimeout(300);
    for (const upload of quitters) upload.destroy();

    const png = await picture().png().toBuffer();
    const replies = await Promise.all(quitters.map(() => admin.call('POST', '/company/logo', logoForm(png))));
    expect(replies.map(({ status }) => status)).toEqual(quitters.map(() => 200));
  });
});
