import * as z from 'zod';
import { LANGUAGES } from './languages.ts';

export const language = z.enum(LANGUAGES);

export const translationsOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.partialRecord(language, z.object(shape).partial()).default({});
