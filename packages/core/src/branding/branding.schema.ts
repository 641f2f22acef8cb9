import * as z from 'zod';
import { mediaUrl, optional, optionalText, text, translationsOf } from '../common/index.ts';

const colour = z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Must be a colour such as #12382B');

/** Null leaves that part as the product's own look. */
export const branding = z.object({
  logoUrl: optional(mediaUrl),
  backgroundUrl: optional(mediaUrl),
  primaryColor: optional(colour),
  textColor: optional(colour),
  welcomeText: optionalText(120),
  translations: translationsOf({ welcomeText: text(120) }),
});
export type Branding = z.output<typeof branding>;

export const MEDIA_LIMITS = { image: 10 * 1024 * 1024, video: 200 * 1024 * 1024 } as const;

export const media = z.object({ url: mediaUrl });
export type Media = z.output<typeof media>;
