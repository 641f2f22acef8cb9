import type { AskMode, VisitorType, VisitorTypeRecord } from './visitor-types.schema.ts';

export const toTypeRecord = (type: VisitorType): VisitorTypeRecord => ({
  ...type,
  photo: type.photo !== 'off',
  photoRequired: type.photo === 'required',
});

/** The mode that the two toggles ask for. One that is left out stays as it was, and a mode may be given outright. */
export function photoModeOf(
  { photo, photoRequired }: { photo?: boolean | AskMode; photoRequired?: boolean },
  before: AskMode = 'off',
): AskMode {
  if (typeof photo === 'string') return photo;
  if (!(photo ?? (photoRequired || before !== 'off'))) return 'off';
  return (photoRequired ?? before === 'required') ? 'required' : 'optional';
}
