import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `unavailable`: there is no camera, another app holds it, or the page is on plain HTTP. */
export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

export type PreviewProps = {
  label: string;
  /** Must give the preview a size. The picture covers it. */
  style?: StyleProp<ViewStyle>;
  /** The front camera unless given. Mount the view anew, by its `key`, to try again after a failure. */
  facing?: 'front' | 'back';
  onState?: (state: CameraState) => void;
};

/** `capture` gives a small, upright, unmirrored JPEG in base64. */
export type CameraHandle = { capture: () => Promise<string> };
export type CameraProps = PreviewProps & { ref?: Ref<CameraHandle> };
export type QrScannerProps = PreviewProps & {
  /** A code that holds a ZIP file comes with one character for each byte. */
  onCode: (code: string) => void;
  /** For large codes, which may be binary. A tablet then works harder for each frame. */
  dense?: boolean;
};

export const PHOTO_SIDE = 640;
export const PHOTO_QUALITY = 0.8;

/** The size of a picture once its longer side is at most `side`. */
export function fitWithin(side: number, width: number, height: number): [width: number, height: number] {
  const scale = Math.min(1, side / Math.max(width, height));
  return [Math.round(width * scale), Math.round(height * scale)];
}
