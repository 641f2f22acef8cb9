import { text } from '../common/index.ts';
import { normaliseEmail } from './email.ts';

export const email = text(254)
  .toLowerCase()
  .refine((value) => normaliseEmail(value) !== null, 'Must be an e-mail address such as ana@example.com');
