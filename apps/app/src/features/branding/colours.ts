import { branding, isHexColour, readableOn } from '@visitor-sign/core/branding';
import * as z from 'zod';
import { palette } from '@/ui/palette';

export const BRAND_SWATCHES = [
  { name: 'forest', colour: '#12382B' },
  { name: 'teal', colour: '#0B4F55' },
  { name: 'navy', colour: '#14284B' },
  { name: 'plum', colour: '#47234F' },
  { name: 'burgundy', colour: '#641B2B' },
  { name: 'rust', colour: '#8F3D17' },
  { name: 'charcoal', colour: '#22262A' },
] as const;

export const TEXT_SWATCHES = [
  { name: 'white', colour: '#FFFFFF' },
  { name: 'cream', colour: '#F5EBD7' },
  { name: 'gold', colour: '#E3C78A' },
  { name: 'sky', colour: '#CFE4F5' },
  { name: 'black', colour: '#111111' },
] as const;

export type Swatch = (typeof BRAND_SWATCHES | typeof TEXT_SWATCHES)[number];

/** Reads `12382b` and `#abc` too. Anything else is left for the schema to refuse. */
export function tidyColour(typed: string): string {
  const [, digits] = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(typed.trim()) ?? [];
  if (!digits) return typed;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}

type BrandingValues = z.input<typeof branding>;

export const withTidyColours = (values: BrandingValues): BrandingValues => ({
  ...values,
  primaryColor: tidyColour(values.primaryColor ?? ''),
  textColor: tidyColour(values.textColor ?? ''),
});

export const brandingSchema = z.custom<BrandingValues>().transform(withTidyColours).pipe(branding);

type Typed = string | null | undefined;

/** The shades that visitors see in place of the chosen colours, where those would be hard to read. */
export function adjustedShades(primary: Typed, text: Typed): { primary?: string; text?: string } {
  const { brand, field } = palette('light', { brand: primary, field: primary });
  const instead = (chosen: Typed, shade: (colour: string) => string) =>
    chosen && isHexColour(chosen) && shade(chosen) !== chosen.toUpperCase() ? shade(chosen) : undefined;
  return {
    primary: instead(primary, () => brand),
    text: instead(text, (colour) => readableOn(colour, field)),
  };
}
