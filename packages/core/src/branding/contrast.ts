/** Colours here are `#RRGGBB`. The formulas are WCAG 2's. */
const BLACK = '#000000';
const WHITE = '#FFFFFF';
const STEPS = 20;
const BRIGHT = 200;

const TEXT_CONTRAST = 4.5;

export function isHexColour(value: string): boolean {
  return /^#[0-9a-f]{6}$/i.test(value);
}

function channel(colour: string, index: number): number {
  return Number.parseInt(colour.slice(1 + index * 2, 3 + index * 2), 16);
}

function fromChannels(value: (index: number) => number): string {
  const digits = [0, 1, 2].map((index) => Math.round(value(index)).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function luminance(colour: string): number {
  const linear = (index: number) => {
    const value = channel(colour, index) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(0) + 0.7152 * linear(1) + 0.0722 * linear(2);
}

export function contrast(a: string, b: string): number {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(first, second) / Math.min(first, second);
}

/** Moves `from` towards `to`: an amount of 0 gives `from`, and 1 gives `to`. */
export function mix(from: string, to: string, amount: number): string {
  return fromChannels((index) => channel(from, index) * (1 - amount) + channel(to, index) * amount);
}

/** Lights a dark colour up without greying it, as mixing it with white would. */
export function brighten(colour: string): string {
  const strongest = Math.max(1, channel(colour, 0), channel(colour, 1), channel(colour, 2));
  return fromChannels((index) => channel(colour, index) * Math.max(1, BRIGHT / strongest));
}

/** Black or white, whichever reads better. One of them always reaches 4.5:1. */
export function textOn(background: string): string {
  return contrast(WHITE, background) >= contrast(BLACK, background) ? WHITE : BLACK;
}

/** The colour itself if it reads on the background, else its nearest lighter or darker shade that does. */
export function readableOn(colour: string, background: string, ratio = TEXT_CONTRAST): string {
  const extreme = textOn(background);
  for (let step = 0; step < STEPS; step++) {
    const shade = mix(colour, extreme, step / STEPS);
    if (contrast(shade, background) >= ratio) return shade;
  }
  return extreme;
}

/** A visibly different shade of a background, for hover and press, on which its text still reads. */
export function pressedShade(background: string, amount: number): string {
  const text = textOn(background);
  const towardsText = mix(background, text, amount);
  if (textOn(towardsText) === text) return towardsText;
  return mix(background, text === WHITE ? BLACK : WHITE, amount);
}
