import { useEffect, useRef, useState } from 'react';
import { CameraPreview, drawFrame } from './camera-preview.web';
import type { QrScannerProps } from './camera-types';
import { asLatin1, isZip, useFrameLoop } from './scanning';
import { useLatest } from './use-latest';

const FRAME_SIDE = 1280;

const loadReader = async () => (await import('./qr-reader.web')).createReader();

export function prepareScanner(): void {
  // The scanner tries again, and reports the failure, when it is shown.
  loadReader().catch(() => {});
}

export function QrScanner({ onCode, dense: _, ...preview }: QrScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [readFrame, setReadFrame] = useState<() => Promise<string[]>>();
  const [broken, setBroken] = useState(false);
  const report = useLatest(preview.onState);
  useEffect(() => {
    const canvas = document.createElement('canvas');
    loadReader().then(
      (readCodes) =>
        setReadFrame(() => async () => {
          if (!video.current?.videoWidth) return [];
          const frame = drawFrame(video.current, canvas, FRAME_SIDE).getImageData(
            0,
            0,
            canvas.width,
            canvas.height,
          );
          return (await readCodes(frame)).map(({ bytes, text }) => (isZip(text) ? asLatin1(bytes) : text));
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
