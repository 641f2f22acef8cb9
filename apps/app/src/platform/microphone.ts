import { SPEECH_SAMPLE_RATE } from '@visitor-sign/core/speech';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, useAudioStream } from 'expo-audio';
import { useRef } from 'react';
import type { OpenMicrophone } from './sound-types';

/** Asking again for what is granted would still pause an Android app. */
const isAllowed = async () =>
  (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;

export function useMicrophone(): OpenMicrophone {
  const listener = useRef<Parameters<OpenMicrophone>[0]>(undefined);
  const { stream } = useAudioStream({
    sampleRate: SPEECH_SAMPLE_RATE,
    channels: 1,
    encoding: 'float32',
    onBuffer: ({ data, sampleRate }) => listener.current?.(new Float32Array(data), sampleRate),
  });

  function stopIfUnwanted() {
    try {
      if (!listener.current) stream.stop();
    } catch {
      // The screen has gone, and releasing the stream has stopped it.
    }
  }

  return async (onSound, signal) => {
    if (!(await isAllowed())) return 'denied';
    if (signal.aborted) return 'open';
    listener.current = onSound;
    signal.addEventListener('abort', () => {
      listener.current = undefined;
      stopIfUnwanted();
    });
    await stream.start();
    // A stop that came while it was starting did nothing.
    stopIfUnwanted();
    return 'open';
  };
}
