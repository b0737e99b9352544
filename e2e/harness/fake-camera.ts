import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { tempDir } from '../../apps/server/src/testing/processes.ts';

const [WIDTH, HEIGHT] = [640, 480];
const LEFT_CODES = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
const PARITIES = ['LLLLLL', 'LLGLGG', 'LLGGLG', 'LLGGGL', 'LGLLGG', 'LGGLLG', 'LGGGLL', 'LGLGLG', 'LGLGGL', 'LGGLGL'];

export function ean13Picture(digits) {
  const right = (digit) => LEFT_CODES[digit].replace(/./g, (bit) => 1 - bit);
  const left = (digit, index) =>
    PARITIES[digits[0]][index] === 'L' ? LEFT_CODES[digit] : [...right(digit)].reverse().join('');
  const bars = `101${[...digits.slice(1, 7)].map(left).join('')}01010${[...digits.slice(7)].map(right).join('')}101`;
  const rects = [...bars].map((bit, index) =>
    bit === '1' ? `<rect x="${130 + index * 4}" y="140" width="4" height="200"/>` : '',
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${rects.join('')}</svg>`,
  );
}

/** The flags that make Chromium's camera show this picture. */
export async function cameraShowing(picture) {
  const brightness = await sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const file = join(tempDir(), 'camera.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(file, Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]));
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`];
}
