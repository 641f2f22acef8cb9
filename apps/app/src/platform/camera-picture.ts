import type { CameraRef } from 'react-native-vision-camera';
import { fitWithin } from './camera-types';

/** Native and large. The garbage collector cannot see its size, so it must be disposed of. */
export type Picture = Awaited<ReturnType<CameraRef['takeSnapshot']>>;

/** A small, unmirrored copy of a picture, which is used up. */
export async function shrink(picture: Picture, side: number, mirrored: boolean): Promise<Picture> {
  let unmirrored = picture;
  try {
    // First, because on iOS this only sets a flag. Resizing then draws the pixels as flagged.
    if (mirrored) unmirrored = await picture.mirrorHorizontallyAsync();
    // At the same size Android may give the same pixels again, which disposing would then free.
    const smaller = Math.min(side, Math.max(picture.width, picture.height) - 1);
    return await unmirrored.resizeAsync(...fitWithin(smaller, picture.width, picture.height));
  } finally {
    if (unmirrored !== picture) unmirrored.dispose();
    picture.dispose();
  }
}
