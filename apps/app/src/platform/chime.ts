const RATE = 22_050;
const DESK_BELL = {
  seconds: 1.4,
  strikes: [
    { at: 0, hertz: 1175 },
    { at: 0.22, hertz: 880 },
  ],
};

function amplitude({ seconds, strikes }: typeof DESK_BELL, time: number): number {
  return strikes
    .filter(({ at }) => time >= at)
    .reduce(
      (sum, { at, hertz }) =>
        sum + 0.5 * Math.exp((-7 / seconds) * (time - at)) * Math.sin(2 * Math.PI * hertz * (time - at)),
      0,
    );
}

/** Strikes of a bell, as a 16-bit mono WAV file. */
export function chime(bell = DESK_BELL): Uint8Array<ArrayBuffer> {
  const samples = Math.round(RATE * bell.seconds);
  const bytes = new Uint8Array(44 + samples * 2);
  const view = new DataView(bytes.buffer);
  const tags = { 0: 'RIFF', 8: 'WAVEfmt ', 36: 'data' };
  for (const [offset, tag] of Object.entries(tags))
    bytes.set(
      Array.from(tag, (letter) => letter.charCodeAt(0)),
      Number(offset),
    );
  const longs = { 4: bytes.length - 8, 16: 16, 24: RATE, 28: RATE * 2, 40: samples * 2 };
  for (const [offset, value] of Object.entries(longs)) view.setUint32(Number(offset), value, true);
  const shorts = { 20: 1, 22: 1, 32: 2, 34: 16 };
  for (const [offset, value] of Object.entries(shorts)) view.setUint16(Number(offset), value, true);
  for (let index = 0; index < samples; index++)
    view.setInt16(44 + index * 2, amplitude(bell, index / RATE) * 0x7fff, true);
  return bytes;
}
