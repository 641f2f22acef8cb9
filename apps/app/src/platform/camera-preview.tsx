import { type Ref, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  type CameraOutput,
  type CameraRef,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useCameraReport } from './camera-health';
import type { CameraState, PreviewProps } from './camera-types';

/** A device that is still being looked for and one that does not exist look alike. */
const SEARCH_MS = 4000;

type Props = PreviewProps & { outputs?: CameraOutput[]; cameraRef?: Ref<CameraRef> };

function useAccess(): 'asking' | 'granted' | 'denied' {
  const { hasPermission, requestPermission } = useCameraPermission();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    const answered = () => setAsked(true);
    if (!hasPermission) requestPermission().then(answered, answered);
  }, [hasPermission, requestPermission]);
  if (hasPermission) return 'granted';
  return asked ? 'denied' : 'asking';
}

export function CameraPreview({ label, style, facing = 'front', onState, outputs, cameraRef }: Props) {
  const access = useAccess();
  const device = useCameraDevice(facing);
  const [session, setSession] = useState<CameraState>('starting');
  const state = access === 'denied' ? 'denied' : session;
  const report = useCameraReport(onState);
  useEffect(() => report(state), [report, state]);
  useEffect(() => {
    if (device || access !== 'granted') return;
    const timer = setTimeout(() => setSession('unavailable'), SEARCH_MS);
    return () => clearTimeout(timer);
  }, [device, access]);
  return (
    <View accessible role="img" aria-label={label} style={[{ overflow: 'hidden' }, style]}>
      {access === 'granted' && device && (
        <Camera
          ref={cameraRef}
          isActive
          device={device}
          outputs={outputs}
          resizeMode="cover"
          // Android's faster surface cannot be clipped to a circle.
          implementationMode="compatible"
          orientationSource="interface"
          onPreviewStarted={() => setSession('ready')}
          onError={() => setSession('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
