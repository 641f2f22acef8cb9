/** A radix-2 Fourier transform of `size` points, in place. With `real` and `imaginary` swapped, it is the inverse. */
export function fourierTransform(size: number) {
  const angles = Array.from({ length: size / 2 }, (_, step) => (-2 * Math.PI * step) / size);
  const [cosines, sines] = [Float32Array.from(angles, Math.cos), Float32Array.from(angles, Math.sin)];
  const bits = Math.log2(size);
  const mirrors = Array.from({ length: size }, (_, at) =>
    Number.parseInt([...at.toString(2).padStart(bits, '0')].reverse().join(''), 2),
  );
  const before = new Float32Array(size);

  return (real: Float32Array, imaginary: Float32Array): void => {
    for (const part of [real, imaginary]) {
      before.set(part);
      for (let at = 0; at < size; at++) part[at] = before[mirrors[at] ?? 0] ?? 0;
    }
    for (let half = 1; half < size; half *= 2)
      for (let step = 0; step < half; step++) {
        const cos = cosines[(step * size) / (2 * half)] ?? 0;
        const sin = sines[(step * size) / (2 * half)] ?? 0;
        for (let a = step, b = step + half; b < size; a += 2 * half, b += 2 * half) {
          const x = (real[b] ?? 0) * cos - (imaginary[b] ?? 0) * sin;
          const y = (real[b] ?? 0) * sin + (imaginary[b] ?? 0) * cos;
          real[b] = (real[a] ?? 0) - x;
          imaginary[b] = (imaginary[a] ?? 0) - y;
          real[a] = (real[a] ?? 0) + x;
          imaginary[a] = (imaginary[a] ?? 0) + y;
        }
      }
  };
}
