import type { Pass } from '@visitor-sign/core/phone';
import { useState } from 'react';
import { useStrings } from '@/i18n';
import { Button, Notice, useConfirm } from '@/ui';
import { clientWith, type Entry, putPass, type Sitting } from '../sitting/sitting';
import { strings } from './strings';

type SignOutProps = { sitting: Sitting; entry: Entry; entries: Entry[] };

/** Asks first, since a slip of the thumb would take someone who is inside off the roll call. */
export function SignOut({ sitting, entry, entries }: SignOutProps) {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  const inside = entries.filter(({ issued }) => issued?.pass.status === 'signedIn');

  async function signOut(leaving: Entry[], confirmLabel: string) {
    if (!(await confirm({ title: t('leaving'), message: t('leavingDetail'), confirmLabel }))) return;
    setState('busy');
    try {
      for (const { id, issued } of leaving)
        if (issued)
          await putPass(sitting, id, await clientWith(issued.token).post<Pass>('/phone/pass/sign-out'));
      setState('idle');
    } catch {
      setState('failed');
    }
  }
  const button = (leaving: Entry[], label: string) => ({
    label,
    busy: state === 'busy',
    onPress: () => void signOut(leaving, label),
  });
  const own = inside.includes(entry);
  // In an emergency, the button to press is “I’m safe”.
  const variant = entry.issued?.pass.emergency ? 'secondary' : 'primary';
  // The pass on show goes last, so that it says signed out only when everyone is.
  const everyone = [...inside.filter((other) => other !== entry), ...(own ? [entry] : [])];
  return (
    <>
      {state === 'failed' && <Notice tone="danger" message={t('notSignedOut')} />}
      {own && <Button variant={variant} icon="sign-out" {...button([entry], t('signOut'))} />}
      {inside.length > (own ? 1 : 0) && (
        <Button variant="secondary" small {...button(everyone, t('signOutAll'))} />
      )}
    </>
  );
}
