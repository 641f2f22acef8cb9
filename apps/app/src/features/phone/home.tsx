import { translated } from '@visitor-sign/core/common';
import { reduceFlow } from '@visitor-sign/core/flow';
import { type EarlierVisit, saveFlow } from '@visitor-sign/core/phone';
import { useState } from 'react';
import { Message } from '@/features/visitor-page';
import { Greeting } from '@/features/welcome';
import { useLanguage, useStrings } from '@/i18n';
import { randomId } from '@/platform/ids';
import { Button, Screen } from '@/ui';
import { Expected } from './expected';
import { Facts } from './facts';
import { finish, submit } from './sitting/delivery';
import { invitedFlow } from './sitting/invited';
import { putDraft, putMemory, type Sitting } from './sitting/sitting';
import { flowAt } from './steps';
import { strings } from './strings';

/** A remembered visitor confirms what they gave last time, and is asked only for what is left. */
function WelcomeBack({ sitting, earlier: { person, host } }: { sitting: Sitting; earlier: EarlierVisit }) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const [start] = useState(() => flowAt(sitting));
  const [id] = useState(randomId);
  const [busy, setBusy] = useState(false);
  const next = reduceFlow(start, { kind: 'next' }, { language, newId: () => id });
  const type = start.form?.type;
  const toSteps = (refusal: unknown = null) => sitting.store.setState({ view: 'steps', refusal });

  function confirm() {
    putDraft(sitting, saveFlow(next));
    if (next.phase.kind !== 'saving') return toSteps();
    const { arrival, result } = next.phase;
    setBusy(true);
    submit(sitting, id, arrival).then(() => finish(sitting, result), toSteps);
  }
  async function forget() {
    await putMemory(sitting, undefined);
    toSteps();
  }
  const footer = (
    <>
      <Button label={t(next.phase.kind === 'saving' ? 'signIn' : 'continue')} busy={busy} onPress={confirm} />
      <Button variant="secondary" label={t('changeDetails')} disabled={busy} onPress={() => toSteps()} />
      <Button variant="quiet" small label={t('notMe')} disabled={busy} onPress={() => void forget()} />
    </>
  );
  return (
    <Message title={t('welcomeBack', { name: person.name })} footer={footer}>
      <Facts
        facts={[
          [t('visit'), type && translated(type, 'name', language)],
          [t('visiting'), type?.host === 'off' ? null : host?.name],
          [t('company'), type?.company === 'off' ? null : person.company],
        ]}
      />
    </Message>
  );
}

export function Home({ sitting }: { sitting: Sitting }) {
  const t = useStrings(strings);
  const { door, api, store } = sitting;
  const [earlier] = useState(store.getState().memory?.earlier);
  const [invited] = useState(() => invitedFlow(sitting));
  if (invited) return <Expected sitting={sitting} {...invited} />;
  if (earlier) return <WelcomeBack sitting={sitting} earlier={earlier} />;
  const { logoUrl } = door.branding;
  return (
    <Screen tone="field" centered width="narrow">
      <Greeting
        accountName={door.accountName}
        branding={door.branding}
        logoUri={logoUrl && api.url(logoUrl)}
      />
      <Button label={t('signIn')} onPress={() => store.setState({ view: 'steps' })} />
    </Screen>
  );
}
