import { brighten, isHexColour, mix, pressedShade, readableOn, textOn } from '@visitor-sign/core/branding';

const light = {
  ground: '#F7F8F6',
  surface: '#FFFFFF',
  sunken: '#ECEFEB',
  ink: '#14201B',
  inkMuted: '#52605A',
  hairline: '#D8DDD8',
  outline: '#7B8781',
  brand: '#12382B',
  onBrand: '#FFFFFF',
  field: '#12382B',
  brass: '#B8955A',
  good: '#1B6B43',
  caution: '#835400',
  danger: '#A8231B',
  scrim: '#0D1512A6',
};

export type Colors = typeof light;
export type Scheme = 'light' | 'dark';
/** An account's colours, as `#RRGGBB`. Anything else, such as a half-typed value, is ignored. */
export type Brand = { brand?: string | null; field?: string | null };

const dark: Colors = {
  ground: '#0D1512',
  surface: '#141F1B',
  sunken: '#1B2924',
  ink: '#EDF1EE',
  inkMuted: '#A3B1AA',
  hairline: '#2A3A34',
  outline: '#73857D',
  brand: '#8FCBB0',
  onBrand: '#0D1512',
  field: '#0A241B',
  brass: '#C9A96E',
  good: '#7BD3A2',
  caution: '#EDC069',
  danger: '#FF9C92',
  scrim: '#000000B3',
};

/** For what must be dark on white in any scheme: QR codes and signatures. */
export const paper = { ink: '#000000', ground: '#FFFFFF' };

/** On a dark page, a brand colour at the bare 4.5:1 looks disabled. */
const DARK_BRAND_CONTRAST = 7.5;

export function palette(scheme: Scheme, { brand, field }: Brand): Colors {
  const colors = { ...(scheme === 'dark' ? dark : light) };
  if (field && isHexColour(field)) colors.field = field;
  if (brand && isHexColour(brand)) {
    // Of the three backgrounds, `sunken` has the least contrast with text.
    colors.brand =
      scheme === 'dark'
        ? readableOn(brighten(brand), colors.sunken, DARK_BRAND_CONTRAST)
        : readableOn(brand, colors.sunken);
    colors.onBrand = textOn(colors.brand);
  }
  return colors;
}

/** In a mid-toned field's own colour, the main button's label would look disabled. */
const MAIN_LABEL_CONTRAST = 11;

/** The same tokens for whatever stands on the field, whichever colour an account has given it. */
export function fieldPalette({ field, scrim }: Colors): Colors {
  const extreme = textOn(field);
  const sunken = pressedShade(field, 0.1);
  const tones = extreme === paper.ground ? dark : light;
  const readable = (colour: string) => readableOn(readableOn(colour, field), sunken);
  const ink = readable(tones.ink);
  return {
    ground: field,
    surface: field,
    field,
    sunken,
    scrim,
    ink,
    inkMuted: readable(mix(ink, field, 0.28)),
    hairline: mix(field, extreme, 0.18),
    outline: readableOn(mix(field, extreme, 0.4), field, 3),
    brand: ink,
    onBrand: readableOn(field, ink, MAIN_LABEL_CONTRAST),
    brass: readable(dark.brass),
    good: readable(tones.good),
    caution: readable(tones.caution),
    danger: readable(tones.danger),
  };
}

/** A faint wash of a tone, to stand behind text. */
export function wash(tone: string, colors: Colors): string {
  return mix(colors.surface, tone, 0.08);
}
