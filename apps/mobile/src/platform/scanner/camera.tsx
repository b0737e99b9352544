import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraDevice, useCameraPermission, Camera as VisionCamera } from 'react-native-vision-camera';
import { onForegroundChange } from '../foreground.ts';
import type { CameraProps } from './scanner.types.ts';
import { useCodeOutput } from './use-code-output';

export function Camera({ torch, onRead, onReady, onProblem }: CameraProps): ReactNode {
  // The hook reads the permission again whenever the app returns to the front.
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const [inFront, setInFront] = useState(true);
  const [asked, setAsked] = useState(false);
  const output = useCodeOutput({ onRead, onProblem });

  useEffect(() => onForegroundChange(setInFront), []);
  useEffect(() => {
    if (hasPermission) {
      onProblem(device ? undefined : 'unavailable');
      onReady({ hasTorch: device?.hasTorch ?? false });
    } else if (canRequestPermission && !asked) {
      void requestPermission().finally(() => setAsked(true));
    } else {
      onProblem('denied');
    }
  }, [hasPermission, canRequestPermission, requestPermission, asked, device, onProblem, onReady]);

  if (!hasPermission || !device) return null;
  return (
    <VisionCamera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={inFront}
      outputs={[output]}
      torchMode={device.hasTorch ? (torch ? 'on' : 'off') : undefined}
      onError={() => onProblem('unavailable')}
    />
  );
}
