import { type Bitmap, turned } from '../badges/index.ts';
import { BROTHER_ROLLS, isBrotherRoll, MODELS, type Printer, paperOf } from '../printers/index.ts';
import { encodeBrother } from './brother.ts';
import { encodeEscPos } from './escpos.ts';
import { encodeZpl } from './zpl.ts';

/** The bytes that make a printer print a label. One that is not as wide as the paper runs along it. */
export function encodeJob(label: Bitmap, printer: Pick<Printer, 'model' | 'roll'>): Uint8Array {
  const { model, roll } = printer;
  const bitmap = label.width === paperOf(printer).across ? label : turned(label);
  const { language } = MODELS[model];
  if (language === 'zpl') return encodeZpl(bitmap);
  if (language === 'escpos') return encodeEscPos(bitmap);
  if (language === 'brother' && isBrotherRoll(roll))
    return encodeBrother(bitmap, BROTHER_ROLLS[roll].media, model === 'ql-1110nwb');
  throw new Error(`A ${model} printer takes no job on the roll ${roll}`);
}
