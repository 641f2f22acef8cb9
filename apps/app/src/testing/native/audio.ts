import { useState } from 'react';

const fresh = () => ({
  allowed: true,
  /** What iOS's audio session is set to. Nothing is heard while it is `record`. */
  session: 'ambient',
  voices: [] as { identifier: string; language: string }[],
  said: [] as { text: string; voice?: string; audible: boolean }[],
  /** Set while the microphone is open. */
  hear: undefined as ((samples: Float32Array, sampleRate: number) => void) | undefined,
});

export const deviceAudio = fresh();
export const resetAudio = () => void Object.assign(deviceAudio, fresh());

const permission = async () => ({ granted: deviceAudio.allowed });

export const audio = {
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
  getRecordingPermissionsAsync: permission,
  requestRecordingPermissionsAsync: permission,
  async setAudioModeAsync() {
    deviceAudio.session = 'playback';
  },
  useAudioStream({ onBuffer }) {
    const [stream] = useState({
      async start() {
        deviceAudio.session = 'record';
        deviceAudio.hear = ({ buffer }, sampleRate) =>
          onBuffer({ data: buffer, sampleRate, channels: 1, timestamp: 0 });
      },
      stop() {
        deviceAudio.hear = undefined;
      },
    });
    return { stream };
  },
};

export const speech = {
  getAvailableVoicesAsync: async () => deviceAudio.voices,
  stop: async () => {},
  speak(text, { voice, onDone }) {
    deviceAudio.said.push({ text, voice, audible: deviceAudio.session !== 'record' && !deviceAudio.hear });
    onDone();
  },
};
