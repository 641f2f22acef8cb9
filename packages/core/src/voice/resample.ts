/** Zero crossings of the filter on each side of a sample. */
const LOBES = 8;
const STEPS = 64;
/** The share of the lower rate's band that is kept, which leaves the filter room to fall. */
const BAND = 0.9;

/** One side of a sinc under a Hann window. */
function lowPass(): Float32Array {
  return new Float32Array(LOBES * STEPS + 1).map((_, step) => {
    const x = (Math.PI * step) / STEPS;
    return (x === 0 ? 1 : Math.sin(x) / x) * (0.5 + 0.5 * Math.cos(x / LOBES));
  });
}

/** The same sound at another rate. What the new rate cannot carry is filtered out, not folded into speech. */
export function resample(samples: Float32Array, from: number, to: number): Float32Array {
  if (from === to) return samples;
  const filter = lowPass();
  const cutoff = BAND * Math.min(1, to / from);
  const reach = LOBES / cutoff;
  return new Float32Array(Math.floor((samples.length * to) / from)).map((_, index) => {
    const centre = (index * from) / to;
    const last = Math.min(samples.length - 1, Math.floor(centre + reach));
    let sum = 0;
    let weights = 0;
    for (let at = Math.max(0, Math.ceil(centre - reach)); at <= last; at++) {
      const weight = filter[Math.round(Math.abs(at - centre) * cutoff * STEPS)] ?? 0;
      sum += weight * (samples[at] ?? 0);
      weights += weight;
    }
    return sum / weights;
  });
}
