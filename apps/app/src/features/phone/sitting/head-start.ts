import { readPickedLanguage } from '@/features/phone-storage';
import { openSitting } from './open-sitting';
import type { Sitting } from './sitting';

let begun: { opening: Promise<Sitting>; sitting?: Sitting } | undefined;

/** For a page that knows its code before it can draw. The first thing drawn is then the first question. */
export function openAhead(code: string): void {
  const ahead: typeof begun = { opening: openSitting(code) };
  begun = ahead;
  void readPickedLanguage();
  ahead.opening.then(
    (sitting) => {
      ahead.sitting = sitting;
    },
    // The screen meets the failure when it takes the opening over.
    () => {},
  );
}

export const openedAhead = () => begun?.sitting;

/** Takes over the opening that was begun ahead, or begins one. */
export function open(code: string): Promise<Sitting> {
  const opening = begun?.opening ?? openSitting(code);
  begun = undefined;
  return opening;
}
