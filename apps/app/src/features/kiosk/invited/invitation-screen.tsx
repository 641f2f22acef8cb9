import { normaliseEmail } from '@visitor-sign/core/contacts';
import { type DoorQuery, spellDays } from '@visitor-sign/core/invitations';
import { shortName } from '@visitor-sign/core/names';
import { readCode } from '@visitor-sign/core/visits';
import { useContext, useRef, useState } from 'react';
import { CodeScanner } from '@/features/scanning';
import { useLanguage, useStrings } from '@/i18n';
import { Button, TextField } from '@/ui';
import { ActivityContext } from '../idle-guard';
import { Question } from '../question';
import type { SceneProps } from '../scenes';
import { VisitorSignIn } from '../visitor-sign-in';
import { GuestSignIn } from './guest-sign-in';
import { type Finding, lookUp } from './look-up';
import { Statement } from './statement';
import { strings } from './strings';

const ICONS = {
  cancelled: 'ban',
  expired: 'clock',
  early: 'calendar',
  elsewhere: 'building',
  unknown: 'search',
  unchecked: 'offline',
  tooMany: 'clock',
} as const;

export function InvitationScreen(props: SceneProps) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const activity = useContext(ActivityContext);
  const [way, setWay] = useState<'scan' | 'type' | 'confirmed' | 'usual'>('scan');
  const [email, setEmail] = useState('');
  const [error, setError] = useState<'notOurs' | 'emailInvalid'>();
  const [finding, setFinding] = useState<Finding | 'looking'>();
  const looking = useRef(false);

  async function find(query: DoorQuery) {
    // The camera reads the same code many times a second.
    if (looking.current) return;
    looking.current = true;
    setFinding('looking');
    setFinding(await lookUp(props.config, query));
    looking.current = false;
  }
  function turnTo(next: typeof way) {
    setWay(next);
    setError(undefined);
    setFinding(undefined);
  }

  if (way === 'usual') return <VisitorSignIn {...props} />;
  if (finding && finding !== 'looking') {
    const again = () => turnTo(way);
    const usual = { label: t('usual'), onPress: () => turnTo('usual') };
    if (finding.kind !== 'welcome') {
      const invitation = 'invitation' in finding ? finding.invitation : undefined;
      const words = {
        days: invitation ? spellDays(invitation, language) : '',
        building: invitation?.elsewhere ?? '',
      };
      return (
        <Statement
          icon={ICONS[finding.kind]}
          title={t(finding.kind)}
          detail={t(`${finding.kind}Detail`, words)}
          main={usual}
          other={{ label: t('tryAgain'), onPress: again }}
          onBack={props.onHome}
        />
      );
    }
    const { name } = finding.guest.prepared;
    if (way !== 'type' || !name)
      return <GuestSignIn {...props} guest={finding.guest} scanned={way === 'scan'} />;
    return (
      <Statement
        icon="person"
        title={t('areYou', { name: shortName(name) })}
        main={{ label: t('thatsMe'), onPress: () => setWay('confirmed') }}
        other={{ ...usual, label: t('someoneElse') }}
        onBack={again}
      />
    );
  }

  if (way === 'scan') {
    function onCode(text: string) {
      const code = readCode(text);
      if (code?.kind === 'invite') void find({ code: code.value });
      else setError('notOurs');
    }
    const aside = (
      <Button variant="secondary" small icon="mail" label={t('typeInstead')} onPress={() => turnTo('type')} />
    );
    return (
      <Question title={t('title')} onBack={props.onHome} aside={aside}>
        <CodeScanner error={error && t(error)} onCode={onCode} />
      </Question>
    );
  }

  const next = () => (normaliseEmail(email) ? void find({ email }) : setError('emailInvalid'));
  return (
    <Question
      title={t('typeTitle')}
      onBack={props.onHome}
      aside={
        <Button variant="secondary" small icon="qr" label={t('scanInstead')} onPress={() => turnTo('scan')} />
      }
      footer={
        <Button
          label={t('next')}
          disabled={email.trim() === ''}
          busy={finding === 'looking'}
          onPress={next}
        />
      }
    >
      <TextField
        label={t('email')}
        kind="email"
        autofill={false}
        autoFocus
        enterKeyHint="next"
        maxLength={254}
        value={email}
        error={error && t(error)}
        onChange={(typed) => {
          setEmail(typed);
          setError(undefined);
          activity?.();
        }}
        onSubmit={next}
      />
    </Question>
  );
}
