import { useImperativeHandle } from 'react';
import { CommonResolutions, type Photo, usePhotoOutput } from 'react-native-vision-camera';
import { toBase64 } from './base64';
import { CameraPreview } from './camera-preview';
import { type CameraProps, fitWithin, PHOTO_QUALITY, PHOTO_SIDE } from './camera-types';

export type { CameraHandle, CameraState } from './camera-types';

async function toJpeg(photo: Photo): Promise<string> {
  // Native pictures are large and the garbage collector cannot see their size.
  const held: { dispose: () => void }[] = [photo];
  try {
    const full = await photo.toImageAsync();
    held.push(full);
    const small = await full.resizeAsync(...fitWithin(PHOTO_SIDE, full.width, full.height));
    held.push(small);
    const unmirrored = photo.isMirrored ? await small.mirrorHorizontallyAsync() : small;
    if (unmirrored !== small) held.push(unmirrored);
    return toBase64((await unmirrored.toEncodedImageDataAsync('jpg', PHOTO_QUALITY * 100)).buffer);
  } finally {
    for (const picture of held) picture.dispose();
  }
}

export function Camera({ ref, ...preview }: CameraProps) {
  const output = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({ capture: async () => toJpeg(await output.capturePhoto({}, {})) }), [
    output,
  ]);
  return <CameraPreview {...preview} outputs={[output]} />;
}
