import { type CameraOutput, isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';
import type { CodeListeners } from './scanner.types.ts';

// iOS reports a UPC-A as an EAN-13 with a leading zero.
const TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e', 'itf-14', 'code-128', 'data-matrix', 'qr'];

/** The system's own reader. ML Kit reports to Google and has no switch for that here, so package.json keeps it out of the build. */
export function useCodeOutput({ onRead }: CodeListeners): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned: (objects) => onRead(objects.filter(isScannedCode).flatMap(({ value }) => value ?? [])),
  });
}
