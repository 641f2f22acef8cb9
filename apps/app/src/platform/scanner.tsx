import { decodeQR } from 'qr/decode.js';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';
import {
  type CameraRef,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import { CameraPreview } from './camera-preview';
import { fitWithin, type QrScannerProps } from './camera-types';
import { useCodeFilter, useFrameLoop } from './scanning';

export type { CameraState } from './camera-types';

const QR: ScannedObjectType[] = ['qr'];
const SNAPSHOT_SIDE = 640;

/** iOS reads codes itself. */
function SystemScanner({ onCode, ...preview }: QrScannerProps) {
  const see = useCodeFilter(onCode);
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => see(objects.filter(isScannedCode).flatMap((code) => code.value ?? [])),
    [see],
  );
  return <CameraPreview {...preview} outputs={[useObjectOutput({ types: QR, onObjectsScanned })]} />;
}

async function readSnapshot(camera: CameraRef, mirrored: boolean): Promise<string[]> {
  const snapshot = await camera.takeSnapshot();
  const held = [snapshot];
  const hold = async (making: Promise<typeof snapshot>) => {
    const image = await making;
    held.push(image);
    return image;
  };
  try {
    const small = await hold(
      snapshot.resizeAsync(...fitWithin(SNAPSHOT_SIDE, snapshot.width, snapshot.height)),
    );
    const upright = mirrored ? await hold(small.mirrorHorizontallyAsync()) : small;
    const { buffer, width, height } = await upright.toRawPixelDataAsync();
    return [decodeQR({ width, height, data: new Uint8Array(buffer) })];
  } finally {
    for (const image of held) image.dispose();
  }
}

/** Android's own reader, ML Kit, reports its use to Google, so snapshots of the preview are read here. */
function SnapshotScanner({ onCode, ...preview }: QrScannerProps) {
  const camera = useRef<CameraRef>(null);
  const mirrored = preview.facing !== 'back';
  useFrameLoop(
    useCallback(async () => (camera.current ? readSnapshot(camera.current, mirrored) : []), [mirrored]),
    onCode,
  );
  return <CameraPreview {...preview} cameraRef={camera} />;
}

export const QrScanner = Platform.OS === 'ios' ? SystemScanner : SnapshotScanner;

/** Call while online, so that scanning works offline later. Only a browser has something to fetch. */
export function prepareScanner(): void {}
