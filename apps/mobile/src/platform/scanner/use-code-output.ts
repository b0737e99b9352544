import type { CameraOutput } from 'react-native-vision-camera';
import { type TargetBarcodeFormat, useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { CodeListeners } from './scanner.types.ts';

// Few formats mean fewer wrong reads: https://github.com/margelo/react-native-vision-camera/issues/3544
const FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'code-128',
  'data-matrix',
  'qr-code',
];

/** Android has no reader of its own, so this is ML Kit. */
export function useCodeOutput({ onRead, onProblem }: CodeListeners): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (barcodes) => onRead(barcodes.flatMap(({ rawValue }) => rawValue ?? [])),
    onError: () => onProblem('unavailable'),
  });
}
