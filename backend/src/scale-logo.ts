import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';

import { Refusal } from './refusal';
import type { Logo } from './store/logos';

/** Sharp in the head of a printed page, and small enough to keep on a device. */
const LARGEST = { width: 640, height: 320 };
const MAX_MEGAPIXELS = 64;
/** What narrowing a PNG costs, in rows. Measured, with what the allocator keeps of it for each thread. */
const ROWS_IN_A_STRIP = 2000;
const MAX_DECODING_BYTES = 75e6;

// An upload reaches no other decoder. SVG's, for one, follows references to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer'] });
// No picture comes twice, and each thread would keep rows of its own.
sharp.cache(false);
sharp.concurrency(1);

const oneAtATime = pLimit(1);

/** A picture is read a strip at a time, unless it is interlaced or progressive: then it is held whole. */
function decodingBytes(picture: Metadata): number {
  const { isProgressive, width, height, channels, format, depth, chromaSubsampling } = picture;
  if (format === 'png') {
    const rowBytes = width * channels * (depth === 'ushort' ? 2 : 1);
    return rowBytes * (ROWS_IN_A_STRIP + (isProgressive ? height : 0));
  }
  // A JPEG shrinks as it is read. Held whole, it takes two bytes a sample, and has fewer samples of colour.
  const samples = chromaSubsampling === '4:2:0' ? 2 : channels;
  return isProgressive ? width * height * samples * 2 : 0;
}

/** Scaled both ways at once, a large PNG is held thousands of rows at a time. So its rows are shortened first. */
function narrowed(picture: Sharp, { width, height }: Metadata, factor: number): Promise<Buffer> {
  return picture
    .resize(Math.ceil(width * factor), height, { fit: 'fill' })
    .keepExif()
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function scale(upload: Buffer): Promise<Logo> {
  const picture = sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6 });
  const header = await picture.metadata();
  if (decodingBytes(header) > MAX_DECODING_BYTES) {
    throw new Refusal(
      413,
      'This logo has too many pixels to scale. Save it smaller, or as an ordinary JPEG.',
    );
  }
  const { width, height } = header.autoOrient;
  const factor = Math.min(1, LARGEST.width / width, LARGEST.height / height);
  const scaled = (side: number): number => Math.max(1, Math.round(side * factor));
  const source = header.format === 'png' ? await narrowed(picture, header, factor) : upload;
  const { data, info } = await sharp(source, { autoOrient: true })
    .resize(scaled(width), scaled(height), { fit: 'fill' })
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
