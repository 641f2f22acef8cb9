import { useImperativeHandle, useRef } from 'react';
import { CameraPreview, drawFrame } from './camera-preview.web';
import { type CameraProps, PHOTO_QUALITY, PHOTO_SIDE } from './camera-types';

export function Camera({ ref, ...preview }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        if (!video.current?.videoWidth) throw new Error('The camera has not started.');
        const { canvas } = drawFrame(video.current, document.createElement('canvas'), PHOTO_SIDE);
        return canvas.toDataURL('image/jpeg', PHOTO_QUALITY).replace(/^.*?,/, '');
      },
    }),
    [],
  );
  return <CameraPreview {...preview} video={video} />;
}
