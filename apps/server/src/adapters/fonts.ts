import { fileURLToPath } from 'node:url';
import { type FontName, type FontWeight, fontModule } from '@visitor-sign/core/fonts';

/** Where a face's TrueType file is installed. */
export const fontPath = (name: FontName, weight: FontWeight): string =>
  fileURLToPath(import.meta.resolve(fontModule(name, weight)));
