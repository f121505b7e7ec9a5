import sharp from 'sharp';

import { Refusal } from './refusal';
import type { Logo } from './store/logos';

/** Sharp in the head of a printed page, and small enough to keep on a device. */
const LARGEST = { width: 640, height: 320 };
const MAX_MEGAPIXELS = 64;

// An upload reaches no other decoder. SVG's, for one, follows references to other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer'] });

/** Judges a file by its content, and encodes it afresh, which drops metadata such as a photo's location. */
export async function scaleLogo(upload: Buffer): Promise<Logo> {
  try {
    const { data, info } = await sharp(upload, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize({ ...LARGEST, fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return { mimeType: `image/${info.format}`, image: data };
  } catch {
    throw new Refusal(415, `The logo must be a PNG or JPEG picture of at most ${MAX_MEGAPIXELS} megapixels.`);
  }
}
