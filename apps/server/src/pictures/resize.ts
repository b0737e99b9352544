import { PICTURE_WIDTHS, type PictureWidth } from '@consumer-safety/core/content/picture';
import sharp from 'sharp';

const MAX_PIXELS = 40_000_000;
const MAX_SECONDS = 10;
// JPEG, PNG, GIF and WebP. Publishers' content types are often wrong, and sharp would also open SVG and TIFF.
const SIGNATURE = /^(?:ffd8ff|89504e47|47494638|52494646.{8}57454250)/;

/** The picture at every width, upright and without its metadata. Throws if it is no usable picture. */
export async function resized(original: Buffer): Promise<Map<PictureWidth, Buffer>> {
  if (!SIGNATURE.test(original.toString('hex', 0, 12))) throw new Error('It is no picture.');
  const within = (width: number) => ({ width, height: 2 * width, fit: 'inside', withoutEnlargement: true }) as const;
  const { data, info } = await sharp(original, { limitInputPixels: MAX_PIXELS, failOn: 'error' })
    .timeout({ seconds: MAX_SECONDS })
    .rotate()
    .resize(within(Math.max(...PICTURE_WIDTHS)))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sizes = new Map<PictureWidth, Buffer>();
  for (const width of PICTURE_WIDTHS) {
    sizes.set(width, await sharp(data, { raw: info }).resize(within(width)).webp({ effort: 2 }).toBuffer());
  }
  return sizes;
}

export function placeholder(): Promise<Buffer> {
  return sharp({ create: { width: 160, height: 120, channels: 3, background: '#F2F4F7' } })
    .webp()
    .toBuffer();
}
