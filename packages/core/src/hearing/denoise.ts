import { fourierTransform } from './fft.ts';

const SIZE = 512;
const HOP = SIZE / 2;
const WINDOW = new Float32Array(SIZE).map((_, at) => Math.sin((Math.PI * (at + 0.5)) / SIZE));
/** What the overlapping windows add up to, times the transform's own factor. */
const SCALE = (SIZE / HOP / 2) * SIZE;
const LEAST_GAIN = 0.05;
/** How much of its last estimate a band keeps. It stops what is left of the noise from warbling. */
const MEMORY = 0.7;
const SILENT = 1e-12;

const transform = fourierTransform(SIZE);

function frameAt(samples: Float32Array, start: number) {
  const [real, imaginary, powers] = [new Float32Array(SIZE), new Float32Array(SIZE), new Float32Array(SIZE)];
  for (let at = Math.max(0, -start); at < SIZE && start + at < samples.length; at++)
    real[at] = (WINDOW[at] ?? 0) * (samples[start + at] ?? 0);
  transform(real, imaginary);
  let total = 0;
  for (let band = 0; band < SIZE; band++) {
    const [x, y] = [real[band] ?? 0, imaginary[band] ?? 0];
    powers[band] = x * x + y * y;
    total += x * x + y * y;
  }
  return { start, real, imaginary, powers, total };
}

/** Turns steady noise down with a Wiener filter. The quietest quarter of the clip is taken to be that noise. */
export function denoise(samples: Float32Array): Float32Array {
  const frames = [];
  for (let start = HOP - SIZE; start < samples.length; start += HOP) frames.push(frameAt(samples, start));
  const quiet = frames
    .filter(({ start }) => start >= 0 && start + SIZE <= samples.length)
    .sort((a, b) => a.total - b.total)
    .slice(0, Math.ceil(frames.length / 4));
  const noise = WINDOW.map((_, band) =>
    quiet.reduce((sum, { powers }) => sum + (powers[band] ?? 0) / quiet.length, SILENT),
  );

  const cleaned = new Float32Array(samples.length);
  const speechToNoise = new Float32Array(SIZE);
  for (const { start, real, imaginary, powers } of frames) {
    for (let band = 0; band < SIZE; band++) {
      const heard = (powers[band] ?? 0) / (noise[band] ?? SILENT);
      const estimate = MEMORY * (speechToNoise[band] ?? 0) + (1 - MEMORY) * Math.max(heard - 1, 0);
      const gain = Math.max(LEAST_GAIN, estimate / (1 + estimate));
      speechToNoise[band] = gain * gain * heard;
      real[band] = (real[band] ?? 0) * gain;
      imaginary[band] = (imaginary[band] ?? 0) * gain;
    }
    transform(imaginary, real);
    for (let at = Math.max(0, -start); at < SIZE && start + at < cleaned.length; at++)
      cleaned[start + at] = (cleaned[start + at] ?? 0) + ((real[at] ?? 0) * (WINDOW[at] ?? 0)) / SCALE;
  }
  return cleaned;
}
