import type { ComponentType } from 'react';
import type { CameraProps } from './scanner.types.ts';

/** The import itself throws where the native module is missing, as in Expo Go. */
export async function loadCamera(): Promise<ComponentType<CameraProps>> {
  return (await import('./camera')).Camera;
}
