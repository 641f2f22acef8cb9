import * as z from 'zod';
import { mediaUrl, optional, recordMeta, requiredText, text, translationsOf } from '../common/index.ts';

const MAX_BODY = 50_000;

const videoUrl = z.union([mediaUrl, z.url({ protocol: /^https$/ }).max(2000)], {
  error: 'Must be an uploaded video or the https address of a video file',
});

export const agreementInput = z.object({
  title: requiredText(200),
  body: requiredText(MAX_BODY),
  videoUrl: optional(videoUrl),
  diagramUrl: optional(mediaUrl),
  translations: translationsOf({ title: text(200), body: text(MAX_BODY) }),
});

/** Any change makes a new version. Earlier versions are kept as they were signed. */
export const agreement = agreementInput.extend({ ...recordMeta, version: z.int() });
export type Agreement = z.output<typeof agreement>;
