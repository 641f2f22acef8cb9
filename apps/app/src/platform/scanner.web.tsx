import { useEffect, useRef, useState } from 'react';
import { CameraPreview, drawFrame } from './camera-preview.web';
import type { QrScannerProps } from './camera-types';
import { useFrameLoop } from './scanning';
import { useLatest } from './use-latest';

const FRAME_SIDE = 1280;

const loadReader = async () => (await import('./qr-reader.web')).createReader();

export function prepareScanner(): void {
  // The scanner tries again, and reports the failure, when it is shown.
  loadReader().catch(() => {});
}

export function QrScanner({ onCode, ...preview }: QrScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [readFrame, setReadFrame] = useState<() => Promise<string[]>>();
  const [broken, setBroken] = useState(false);
  const report = useLatest(preview.onState);
  useEffect(() => {
    const canvas = document.createElement('canvas');
    loadReader().then(
      (reader) =>
        setReadFrame(() => async () => {
          if (!video.current?.videoWidth) return [];
          const frame = drawFrame(video.current, canvas, FRAME_SIDE).getImageData(
            0,
            0,
            canvas.width,
            canvas.height,
          );
          return (await reader.detect(frame)).map((code) => code.rawValue);
        }),
      () => setBroken(true),
    );
  }, []);
  useEffect(() => {
    if (broken) report('unavailable');
  }, [broken, report]);
  useFrameLoop(readFrame, onCode);
  return broken ? null : <CameraPreview {...preview} video={video} />;
}
