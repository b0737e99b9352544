import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// By default the library fetches its WebAssembly from a third party.
prepareZXingModule({ overrides: { locateFile: () => wasm } });

const detector = new BarcodeDetector({
  formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128', 'data_matrix', 'qr_code'],
});

const LONGEST_SIDE = 1600;

/** Blurred or small bars that fail as they are often read once enlarged and sharpened. */
const TREATMENTS = [
  { scale: 1, sharpen: 0 },
  { scale: 2, sharpen: 1.5 },
  { scale: 2, sharpen: 0 },
  { scale: 3, sharpen: 3 },
  { scale: 1, sharpen: 1 },
  { scale: 2, sharpen: 4 },
  { scale: 3, sharpen: 1.5 },
  { scale: 1.5, sharpen: 2.5 },
];

type Treatment = (typeof TREATMENTS)[number];

/** An unsharp mask along each row, across the bars, on the green channel as the picture's brightness. */
function sharpened(image: ImageData, reach: number, amount: number): ImageData {
  const { data, width } = image;
  const result = new ImageData(width, image.height);
  for (let pixel = 0; pixel < data.length / 4; pixel++) {
    const x = pixel % width;
    const at = (offset: number): number =>
      data[(pixel - x + Math.min(width - 1, Math.max(0, x + offset))) * 4 + 1] ?? 0;
    const value = at(0) + amount * (at(0) - (at(-reach) + at(reach)) / 2);
    result.data.fill(value, pixel * 4, pixel * 4 + 3);
    result.data[pixel * 4 + 3] = 255;
  }
  return result;
}

async function read(
  source: CanvasImageSource,
  width: number,
  height: number,
  { scale, sharpen }: Treatment,
): Promise<string[]> {
  const factor = Math.min(scale, LONGEST_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * factor), Math.round(height * factor));
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  const image = context.getImageData(0, 0, canvas.width, canvas.height);
  const found = await detector.detect(sharpen > 0 ? sharpened(image, Math.round(scale), sharpen) : image);
  return found.map(({ rawValue }) => rawValue);
}

/** Each frame gets the next treatment, so that scanning stays quick. */
export function readFrame(video: HTMLVideoElement, frame: number): Promise<string[]> {
  return read(video, video.videoWidth, video.videoHeight, TREATMENTS[frame % TREATMENTS.length] as Treatment);
}

/** What each treatment reads in a still picture. */
export async function* readPicture(picture: Blob): AsyncGenerator<string[]> {
  const bitmap = await createImageBitmap(picture);
  for (const treatment of TREATMENTS) yield await read(bitmap, bitmap.width, bitmap.height, treatment);
}
