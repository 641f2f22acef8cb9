import { encodeClip, type SpeechField, type SpeechResult } from '@visitor-sign/core/speech';
import type { TalkEvent } from '@visitor-sign/core/voice';
import { ApiError } from '@/api';
import { deviceApi } from '@/features/device';

/** A slow server may still be ready by the time that the first answer has been given. */
const LOADING_MS = 90_000;

function toKeyboard(error: unknown): TalkEvent {
  const away = error instanceof ApiError && error.code === 'unreachable';
  return { kind: 'keyboard', reason: away ? 'unreachable' : 'unavailable' };
}

/** Has the server load its model during the first question. Gives an event only if it cannot. */
export const prepare = (signal: AbortSignal): Promise<TalkEvent | null> =>
  deviceApi
    .post('/device/speech/prepare', undefined, { signal, timeoutMs: LOADING_MS })
    .then(() => null, toKeyboard);

export const recognise = (field: SpeechField, clip: Float32Array, signal: AbortSignal): Promise<TalkEvent> =>
  deviceApi
    .post<SpeechResult>('/device/speech', { field, audio: encodeClip(clip) }, { signal })
    .then((result) => ({ kind: 'heard', result }), toKeyboard);
