import { screenVisitor, stepsOf } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { type Guest, openVisitOfGuest, startInvited } from '@visitor-sign/core/invitations';
import { useEffect, useEffectEvent, useState } from 'react';
import { insideNow, useDevice } from '@/features/device';
import { SignInFlow, type SignInPorts } from '@/features/sign-in';
import { useLanguage, useStrings } from '@/i18n';
import { randomId } from '@/platform/ids';
import { Button, LoadingState, Screen } from '@/ui';
import { useKioskPorts } from '../kiosk-ports';
import { Question } from '../question';
import type { SceneProps } from '../scenes';
import { useWrite } from '../use-write';
import { Statement } from './statement';
import { strings } from './strings';

type GuestSignInProps = SceneProps & {
  guest: Guest;
  /** Someone who only typed an address may be anyone, and is not told who the host is. */
  scanned: boolean;
};

function useHostName({ guest, scanned }: GuestSignInProps): string | null {
  const [name] = useState(() => useDevice.getState().staff.find(({ id }) => id === guest.hostUserId)?.name);
  return (scanned && name) || null;
}

function useGuestPorts(props: GuestSignInProps): SignInPorts {
  const { invitationId, watchHash } = props.guest;
  const usual = useKioskPorts(props);
  const hostName = useHostName(props);
  return {
    ...usual,
    isBlocked: (person) => useDevice.getState().blocked.has(watchHash) || Boolean(usual.isBlocked?.(person)),
    // An anonymous denial must not name the invitation.
    submit: ({ id, arrival }) =>
      usual.submit({ id, arrival: arrival.person ? { ...arrival, invitationId } : arrival }),
    finish: (result) => usual.finish({ ...result, hostName }),
  };
}

/** Asks what is left, or with nothing left signs the visitor in at once. */
function WhatIsLeft({ form, ...props }: GuestSignInProps & { form: Form }) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const ports = useGuestPorts(props);
  const hostName = useHostName(props);
  const { write, failure } = useWrite(props.onDone);
  const [start] = useState(() => startInvited(form, props.guest.prepared, props.config.building.country));
  const [visitId] = useState(randomId);
  const asks = stepsOf(start).length > 0;

  function signIn() {
    const context = { language, newId: randomId, isBlocked: ports.isBlocked };
    const { arrival, message } = screenVisitor(start, start.form ?? form, context);
    const result = {
      visitId,
      outcome: arrival.outcome,
      name: start.visitor.draft.person.name,
      hostName,
      message,
    };
    write(() => ports.submit({ id: visitId, arrival }), { kind: 'visit', ...result, admitted: [] });
  }
  const onArrival = useEffectEvent(() => asks || signIn());
  useEffect(() => void onArrival(), []);

  if (asks) return <SignInFlow {...start.setup} begin={() => start} ports={ports} />;
  if (failure)
    return (
      <Question title={t('title')} failure={failure} onBack={props.onHome}>
        <Button label={t('tryAgain')} onPress={signIn} />
      </Question>
    );
  return (
    <Screen centered>
      <LoadingState />
    </Screen>
  );
}

export function GuestSignIn(props: GuestSignInProps) {
  const t = useStrings(strings);
  const { guest, config, onHome } = props;
  const [open] = useState(() => openVisitOfGuest(guest, insideNow()));
  const form = config.forms.find(({ type }) => type.id === guest.visitorTypeId);
  if (form && !open) return <WhatIsLeft {...props} form={form} />;
  const inside = open?.status === 'signedIn';
  return (
    <Statement
      icon={inside ? 'check' : 'desk'}
      title={t(inside ? 'alreadyIn' : 'seeReception')}
      detail={inside ? t('alreadyInDetail') : undefined}
      main={{ label: t('done'), onPress: onHome }}
      onBack={onHome}
    />
  );
}
