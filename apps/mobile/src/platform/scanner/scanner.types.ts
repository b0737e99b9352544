/** `unavailable`: there is no camera, or this build or address cannot use one. */
export type CameraProblem = 'denied' | 'unavailable';

export interface CameraProps {
  torch: boolean;
  /** Called for every frame in which codes are read. */
  onRead(codes: string[]): void;
  onReady(state: { hasTorch: boolean }): void;
  /** Called with undefined once a refusal has been lifted in the system's settings. */
  onProblem(problem: CameraProblem | undefined): void;
}

export type CodeListeners = Pick<CameraProps, 'onRead' | 'onProblem'>;
