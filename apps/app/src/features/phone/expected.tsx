import { translated } from '@visitor-sign/core/common';
import { type FlowState, screenVisitor, stepsOf } from '@visitor-sign/core/flow';
import type { ExpectedGuest } from '@visitor-sign/core/invitations';
import { sameName } from '@visitor-sign/core/names';
import { useState } from 'react';
import { invitationLinks } from '@/features/phone-storage';
import { Message } from '@/features/visitor-page';
import { useLanguage, useStrings } from '@/i18n';
import { randomId } from '@/platform/ids';
import { Button } from '@/ui';
import { Facts } from './facts';
import { finish, submit } from './sitting/delivery';
import { asInvited } from './sitting/invited';
import { putDraft, type Sitting } from './sitting/sitting';
import { strings } from './strings';

type ExpectedProps = { sitting: Sitting; guest: ExpectedGuest; start: FlowState };

/** An invited visitor who filled in their details beforehand is asked only for what is left. */
export function Expected({ sitting, guest, start }: ExpectedProps) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const [id] = useState(randomId);
  const [busy, setBusy] = useState(false);
  const { store } = sitting;
  const { form } = start;
  const name = guest.prepared.name ?? '';
  const asks = stepsOf(start).length > 0;
  const toWholeForm = (refusal: unknown = null) =>
    store.setState({ view: 'steps', expected: undefined, refusal });

  function confirm() {
    if (!sameName(store.getState().draft?.visitor.draft.person.name ?? '', name))
      putDraft(sitting, undefined);
    if (asks || !form) return store.setState({ view: 'steps' });
    const { arrival, message } = screenVisitor(start, form, { language, newId: () => id });
    setBusy(true);
    submit(sitting, id, asInvited(arrival, guest)).then(
      () => finish(sitting, { visitId: id, message }),
      toWholeForm,
    );
  }
  async function forget() {
    await invitationLinks.forget(guest.link);
    putDraft(sitting, undefined);
    toWholeForm();
  }
  const footer = (
    <>
      <Button label={t(asks ? 'continue' : 'signIn')} busy={busy} onPress={confirm} />
      <Button variant="quiet" small label={t('notInvited')} disabled={busy} onPress={() => void forget()} />
    </>
  );
  return (
    <Message title={t('expected', { name })} footer={footer}>
      <Facts
        facts={[
          [t('visit'), form && translated(form.type, 'name', language)],
          [t('visiting'), guest.hostName],
        ]}
      />
    </Message>
  );
}
