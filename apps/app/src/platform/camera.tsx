import { useImperativeHandle } from 'react';
import { CommonResolutions, type Photo, usePhotoOutput } from 'react-native-vision-camera';
import { toBase64 } from './base64';
import { shrink } from './camera-picture';
import { CameraPreview } from './camera-preview';
import { type CameraProps, PHOTO_QUALITY, PHOTO_SIDE } from './camera-types';

export type { CameraHandle, CameraState } from './camera-types';

async function toJpeg(photo: Photo): Promise<string> {
  try {
    const picture = await shrink(await photo.toImageAsync(), PHOTO_SIDE, photo.isMirrored);
    const encoding = picture.toEncodedImageDataAsync('jpg', PHOTO_QUALITY * 100);
    return toBase64((await encoding.finally(() => picture.dispose())).buffer);
  } finally {
    photo.dispose();
  }
}

export function Camera({ ref, ...preview }: CameraProps) {
  const output = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({ capture: async () => toJpeg(await output.capturePhoto({}, {})) }), [
    output,
  ]);
  return <CameraPreview {...preview} outputs={[output]} />;
}
