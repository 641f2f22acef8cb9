import * as z from 'zod';
import { idList, instant, recordMeta, requiredText } from '../common/index.ts';

export const KEY_ROLES = ['reception', 'admin', 'owner'] as const;

export const apiKeyInput = z.object({
  name: requiredText(100),
  role: z.enum(KEY_ROLES).default('reception'),
  /** Empty for every building. */
  buildingIds: idList(500),
});
export type ApiKeyInput = z.output<typeof apiKeyInput>;

export const apiKey = apiKeyInput.extend({
  ...recordMeta,
  /** Its last characters, to tell it from others. */
  ending: z.string(),
  createdBy: z.string(),
  lastUsedAt: instant.nullable(),
});
export type ApiKey = z.output<typeof apiKey>;

/** The key itself is told this once, and only its hash is kept. */
export const newApiKey = apiKey.extend({ key: z.string() });
export type NewApiKey = z.output<typeof newApiKey>;
