import type { Visit, VisitPatch } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { showError } from '@/features/console';
import { toast } from '@/platform/toast';
import { Button, type ButtonProps, type Question, useConfirm } from '@/ui';
import { useVisitWrites } from './visit-actions';

type ChangeButtonProps = Omit<ButtonProps, 'onPress' | 'busy'> & {
  visit: Visit;
  patch: VisitPatch;
  /** Asked first. */
  question?: Question;
  /** Shown once the server has made the change. */
  done?: string;
  onDone?(): void;
};

/** A row that goes puts the next row's button under the pointer, where the second half of a double click would land. */
const DOUBLE_CLICK_MS = 350;
let lastPress = { label: '', visitId: '', at: 0 };

function isStrayClick(label: string, visitId: string): boolean {
  const previous = lastPress;
  lastPress = { label, visitId, at: Date.now() };
  return (
    previous.label === label && previous.visitId !== visitId && lastPress.at - previous.at < DOUBLE_CLICK_MS
  );
}

/** A button that makes one change to a visit. */
export function ChangeButton({ visit, patch, question, done, onDone, ...button }: ChangeButtonProps) {
  const { change } = useVisitWrites();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);

  async function press() {
    if (isStrayClick(button.label, visit.id)) return;
    if (question && !(await confirm(question))) return;
    setBusy(true);
    try {
      await change(visit.id, patch);
      if (done) toast(done);
      onDone?.();
    } catch (error) {
      showError(error);
    } finally {
      setBusy(false);
    }
  }

  return <Button variant="secondary" small {...button} busy={busy} onPress={() => void press()} />;
}
