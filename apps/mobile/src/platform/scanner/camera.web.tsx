import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { onForegroundChange } from '../foreground.ts';
import { readFrame } from './read-picture.web.ts';
import type { CameraProblem, CameraProps } from './scanner.types.ts';

export { readPicture } from './read-picture.web.ts';

const FRAME_GAP_MS = 80;

function problemOf(error: unknown): CameraProblem {
  return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
}

export function Camera({ torch, onRead, onReady, onProblem }: CameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const [inFront, setInFront] = useState(true);
  const report = useEffectEvent(onRead);

  useEffect(() => onForegroundChange(setInFront), []);

  // Opened anew on each return to the page, which also notices a permission given meanwhile.
  useEffect(() => {
    const element = video.current;
    if (!inFront || !element) return;
    let stopped = false;
    let camera: MediaStreamTrack | undefined;

    async function scan(view: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: { ideal: 1280 } },
      });
      [camera] = stream.getVideoTracks();
      if (stopped) return camera?.stop();
      view.srcObject = stream;
      await view.play();
      setTrack(camera);
      onProblem(undefined);
      onReady({ hasTorch: 'torch' in (camera?.getCapabilities?.() ?? {}) });
      for (let frame = 0; !stopped; frame++) {
        const codes = await readFrame(view, frame);
        if (!stopped && codes.length > 0) report(codes);
        await new Promise((resolve) => setTimeout(resolve, FRAME_GAP_MS));
      }
    }

    scan(element).catch((error: unknown) => stopped || onProblem(problemOf(error)));
    return () => {
      stopped = true;
      camera?.stop();
    };
  }, [inFront, onProblem, onReady]);

  useEffect(() => {
    // A camera with no torch refuses, and then shows no button for one.
    track?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => undefined);
  }, [track, torch]);

  return (
    <video
      ref={video}
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
