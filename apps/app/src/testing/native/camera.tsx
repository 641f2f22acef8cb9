import { useCallback, useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { encode } from 'uqr';

const initial = { allowed: true, present: true, code: null as string | null, undisposed: 0 };

/** Set `allowed` and `present` before rendering, and `code` to hold a QR code in front of the camera. */
export const deviceCamera = { ...initial };

export const resetCamera = () => Object.assign(deviceCamera, initial);

const isBinary = (code: string) => code.startsWith('PK\x03\x04');

/**
 * A nitro-image picture whose pixels show a code, mirrored as a front camera's are. On iOS mirroring
 * only sets a flag, and the pixels follow it when the picture is next drawn.
 */
function image(width: number, height: number, mirrored: boolean, code = deviceCamera.code, flagged = false) {
  deviceCamera.undisposed++;
  return {
    width,
    height,
    dispose: () => deviceCamera.undisposed--,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      image(newWidth, newHeight, mirrored !== flagged, code),
    mirrorHorizontallyAsync: async () =>
      Platform.OS === 'ios'
        ? image(width, height, mirrored, code, !flagged)
        : image(width, height, !mirrored, code),
    toEncodedImageDataAsync: async (format: string) => ({
      buffer: Uint8Array.from(Buffer.from(`${format} ${width}x${height}${mirrored ? ' mirrored' : ''}`))
        .buffer,
    }),
    toRawPixelDataAsync: async () => {
      const modules = code
        ? encode(isBinary(code) ? [...Buffer.from(code, 'latin1')] : code, { border: 8 }).data
        : [];
      const scale = Math.floor(Math.min(width, height) / modules.length);
      const pixels = new Uint32Array(width * height).map((_, index) => {
        const x = mirrored ? width - 1 - (index % width) : index % width;
        return modules[Math.floor(index / width / scale)]?.[Math.floor(x / scale)] ? 0xff202020 : 0xffe0e0e0;
      });
      return { buffer: pixels.buffer, width, height, pixelFormat: 'RGBA' };
    },
  };
}

function Camera({ ref, device, onPreviewStarted }) {
  useEffect(() => onPreviewStarted(), []);
  useImperativeHandle(ref, () => ({
    takeSnapshot: async () => {
      if (Platform.OS !== 'android') throw new Error('takeSnapshot is only supported on Android');
      return image(1280, 960, device.position === 'front');
    },
  }));
  return null;
}

export const visionCamera = {
  Camera,
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  isScannedCode: (object: object) => 'value' in object,
  useCameraDevice: (position: string) =>
    useMemo(() => (deviceCamera.present ? { position } : undefined), [position]),
  useCameraPermission() {
    const [hasPermission, setHasPermission] = useState(false);
    const requestPermission = useCallback(async () => setHasPermission(await deviceCamera.allowed), []);
    return { hasPermission, requestPermission };
  },
  usePhotoOutput: () => ({
    capturePhoto: async () => {
      const { dispose } = image(768, 1024, true);
      return { isMirrored: true, dispose, toImageAsync: async () => image(768, 1024, true) };
    },
  }),
  useObjectOutput({ onObjectsScanned }) {
    if (Platform.OS !== 'ios') throw new Error('CameraObjectOutput is only available on iOS');
    useEffect(() => {
      const timer = setInterval(() => {
        const { code } = deviceCamera;
        if (code) onObjectsScanned([{ type: 'qr', value: isBinary(code) ? undefined : code }]);
      }, 100);
      return () => clearInterval(timer);
    }, [onObjectsScanned]);
    return {};
  },
};
