import { formatNumber } from '@truckload/core/model';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { Refusal } from './refusal';
import type { Logo } from './store/logos';

/** Sharp in the head of a printed page, and small enough to keep on a device. */
const LARGEST = { width: 640, height: 320 };
const MAX_MEGAPIXELS = 64;
/** Past a phone's panorama. The decoder keeps hundreds of whole rows. */
const MAX_SIDE = 20_000;
const MAX_DECODED_BYTES = 160e6;

// An upload reaches no other decoder. SVG's, for one, follows references to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer'] });
// No picture comes twice, and each thread would keep rows of its own.
sharp.cache(false);
sharp.concurrency(1);

const oneAtATime = pLimit(1);

/** An interlaced PNG or a progressive JPEG is decoded whole. Any other is read a strip at a time. */
function wholePictureBytes(picture: Metadata): number {
  const { isProgressive, width, height, channels, format, depth, chromaSubsampling } = picture;
  if (!isProgressive) return 0;
  if (format === 'png') return width * height * channels * (depth === 'ushort' ? 2 : 1);
  // Two bytes a sample. Subsampled colour has from half to two thirds of the samples.
  const samples = chromaSubsampling === '4:2:0' ? 2 : channels;
  return width * height * samples * 2;
}

async function scale(upload: Buffer): Promise<Logo> {
  const picture = sharp(upload, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 });
  const header = await picture.metadata();
  if (Math.max(header.width, header.height) > MAX_SIDE) {
    throw new Refusal(413, `The logo must be at most ${formatNumber(MAX_SIDE)} pixels on a side.`);
  }
  if (wholePictureBytes(header) > MAX_DECODED_BYTES) {
    const advice = 'Save it smaller, or without interlacing.';
    throw new Refusal(413, `This logo is too large for an interlaced or progressive picture. ${advice}`);
  }
  const { data, info } = await picture
    .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
    .toBuffer({ resolveWithObject: true });
  return { mimeType: `image/${info.format}`, image: data };
}

/** Judges a file by its content, and encodes it afresh, which drops metadata such as a photo's location. */
export function scaleLogo(upload: Buffer): Promise<Logo> {
  return oneAtATime(scale, upload).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw new Refusal(415, `The logo must be a PNG or JPEG picture of at most ${MAX_MEGAPIXELS} megapixels.`);
  });
}
