import type { OpenMicrophone } from './sound-types';

const open: OpenMicrophone = async (onSound, signal) => {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: { channelCount: 1 } })
    .catch((error: Error) => {
      if (error.name !== 'NotAllowedError') throw error;
    });
  if (!stream) return 'denied';
  // At the device's own rate, since Firefox connects a microphone to no other.
  const context = new AudioContext();
  const close = () => {
    for (const track of stream.getTracks()) track.stop();
    void context.close();
  };
  if (signal.aborted) close();
  signal.addEventListener('abort', close);
  if (!signal.aborted) await context.audioWorklet.addModule('/microphone-worklet.js');
  if (signal.aborted) return 'open';

  const worklet = new AudioWorkletNode(context, 'microphone', {
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    if (!signal.aborted) onSound(data, context.sampleRate);
  };
  // It puts out silence. Safari runs only what leads to the speakers.
  context.createMediaStreamSource(stream).connect(worklet).connect(context.destination);
  context.resume().catch(() => {});
  return 'open';
};

export const useMicrophone = (): OpenMicrophone => open;
