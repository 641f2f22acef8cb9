import type { EntryPoint } from '@visitor-sign/core/buildings';
import { EMPTY_DRAFT } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { asksDetails, formLeft, type Invitation } from '@visitor-sign/core/invitations';
import { showError } from '@/features/console';
import { DeskForm, useDeskSignIn } from '@/features/visits';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button } from '@/ui';
import { nameOf } from './describe';
import { strings } from './strings';

export interface DeskPlace {
  door: EntryPoint;
  form: Form;
}

type Props = { invitation: Invitation; place: DeskPlace };

/** One tap, unless the form has a question that only the visitor can answer. */
export function SignInButton({ invitation, place: { door, form }, onAsk }: Props & { onAsk(): void }) {
  const t = useStrings(strings);
  const name = nameOf(invitation);
  const { attempt } = useDeskSignIn(({ status }) =>
    toast(t(`${status}Toast`, { name }), status === 'signedIn' ? 'done' : 'error'),
  );
  const prepared = invitation.desk?.prepared;
  if (!prepared) return null;

  const arrival = {
    entryPointId: door.id,
    visitorTypeId: form.type.id,
    invitationId: invitation.id,
    person: { name },
    remember: prepared.remember,
    language: invitation.language,
  };
  const asks = asksDetails(formLeft(form, prepared), prepared);
  return (
    <Button
      variant={invitation.status === 'left' ? 'quiet' : 'secondary'}
      small
      label={t('signIn')}
      spokenLabel={t('signInName', { name })}
      busy={attempt.isPending}
      onPress={asks ? onAsk : () => attempt.mutate({ arrival }, { onError: showError })}
    />
  );
}

export function LeftToAsk({ invitation, place: { door, form }, onClose }: Props & { onClose(): void }) {
  const prepared = invitation.desk?.prepared;
  if (!prepared) return null;
  return (
    <DeskForm
      form={formLeft(form, prepared)}
      door={door}
      initial={{ ...EMPTY_DRAFT, person: { ...EMPTY_DRAFT.person, name: prepared.name ?? '' } }}
      besides={{ invitationId: invitation.id, remember: prepared.remember, language: invitation.language }}
      invitedEmail={invitation.personEmail}
      choices={() => null}
      onClose={onClose}
    />
  );
}
