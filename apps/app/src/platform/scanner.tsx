import { decodeQR } from 'qr/decode.js';
import { useCallback, useRef } from 'react';
import { Platform } from 'react-native';
import {
  type CameraRef,
  CommonResolutions,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { type Picture, shrink } from './camera-picture';
import { CameraPreview } from './camera-preview';
import type { QrScannerProps } from './camera-types';
import { asLatin1, isZip, useCodeFilter, useFrameLoop } from './scanning';
import { useLatest } from './use-latest';

export type { CameraState } from './camera-types';

const QR: ScannedObjectType[] = ['qr'];
const SIDE = 640;
const DENSE_SIDE = 1024;

function textOf(bytesAsLatin1: string): string {
  if (isZip(bytesAsLatin1)) return bytesAsLatin1;
  return new TextDecoder().decode(Uint8Array.from(bytesAsLatin1, (character) => character.charCodeAt(0)));
}

async function readPicture(picture: Picture, side: number, mirrored: boolean): Promise<string[]> {
  const small = await shrink(picture, side, mirrored);
  const { buffer, width, height } = await small.toRawPixelDataAsync().finally(() => small.dispose());
  return [textOf(decodeQR({ width, height, data: new Uint8Array(buffer) }, { textDecoder: asLatin1 }))];
}

/** iOS reads codes itself, but only as text. A binary one is read here from a photo, which stays in memory. */
function SystemScanner({ onCode, dense, ...preview }: QrScannerProps) {
  const see = useCodeFilter(onCode);
  const photos = usePhotoOutput({ targetResolution: CommonResolutions.HD_4_3, containerFormat: 'jpeg' });
  const busy = useRef(false);
  const readPhoto = async () => {
    const photo = await photos.capturePhoto({ enableShutterSound: false }, {});
    try {
      see(await readPicture(await photo.toImageAsync(), DENSE_SIDE, photo.isMirrored));
    } finally {
      photo.dispose();
    }
  };
  const onObjectsScanned = useLatest((objects: ScannedObject[]) => {
    const values = objects.filter(isScannedCode).map((code) => code.value ?? '');
    const texts = values.filter((value) => value && !isZip(value));
    see(texts);
    if (!dense || texts.length === values.length || busy.current) return;
    busy.current = true;
    // A blurred photo fails, and the next one serves as well.
    const release = () => {
      busy.current = false;
    };
    readPhoto().then(release, release);
  });
  const codes = useObjectOutput({ types: QR, onObjectsScanned });
  return <CameraPreview {...preview} outputs={dense ? [codes, photos] : [codes]} />;
}

/** Android's own reader, ML Kit, reports its use to Google, so snapshots of the preview are read here. */
function SnapshotScanner({ onCode, dense, ...preview }: QrScannerProps) {
  const camera = useRef<CameraRef>(null);
  const mirrored = preview.facing !== 'back';
  const readFrame = useCallback(async () => {
    const snapshot = await camera.current?.takeSnapshot();
    return snapshot ? readPicture(snapshot, dense ? DENSE_SIDE : SIDE, mirrored) : [];
  }, [dense, mirrored]);
  useFrameLoop(readFrame, onCode);
  return <CameraPreview {...preview} cameraRef={camera} />;
}

export const QrScanner = Platform.OS === 'ios' ? SystemScanner : SnapshotScanner;

/** Call while online, so that scanning works offline later. Only a browser has something to fetch. */
export function prepareScanner(): void {}
