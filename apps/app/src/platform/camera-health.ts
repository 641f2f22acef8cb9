import type { CameraState, PreviewProps } from './camera-types';
import { useLatest } from './use-latest';

let lastState: Exclude<CameraState, 'starting'> | undefined;

/** How the camera answered when any screen last opened it. Nothing, if none has since the app started. */
export const lastCameraState = () => lastState;

/** A preview's way to tell its state, to its screen and to Diagnostics. */
export const useCameraReport = (onState: PreviewProps['onState']) =>
  useLatest((state: CameraState) => {
    if (state !== 'starting') lastState = state;
    onState?.(state);
  });
