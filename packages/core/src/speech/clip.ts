import { base64 } from '@scure/base';

/** A clip is mono, 16-bit and little-endian, at this many samples a second. */
export const SPEECH_SAMPLE_RATE = 16_000;
export const MAX_CLIP_SECONDS = 12;
export const MAX_CLIP_CHARACTERS = (MAX_CLIP_SECONDS * SPEECH_SAMPLE_RATE * 2 * 4) / 3;

/** Samples from -1 to 1, as a request carries them. */
export function encodeClip(samples: Float32Array): string {
  const view = new DataView(new ArrayBuffer(samples.length * 2));
  samples.forEach((sample, index) => {
    view.setInt16(index * 2, Math.round(Math.max(-1, Math.min(1, sample)) * 32_767), true);
  });
  return base64.encode(new Uint8Array(view.buffer));
}
