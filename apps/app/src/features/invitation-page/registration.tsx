import type { Draft } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import type { InvitationPage } from '@visitor-sign/core/invitations';
import { ApiError, type Client } from '@/api';
import { SignInFlow, type SignInPorts } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { strings } from './strings';

type RegistrationProps = {
  api: Client;
  form: Form;
  country: string | null;
  draft: Draft;
  onSaved(page: InvitationPage): void;
  onClose(): void;
};

const AHEAD = { asksDetails: true, asksName: true, ahead: true };
/** Long enough for a photo on a poor mobile network. */
const SEND_WITHIN_MS = 60_000;

/** The door's own steps, whose result is kept on the invitation and makes no visit. */
export function Registration({ api, form, country, draft, onSaved, onClose }: RegistrationProps) {
  const t = useStrings(strings);
  const ports: SignInPorts = {
    searchHosts: () => [],
    async submit({ arrival }) {
      onSaved(
        await api.put<InvitationPage>('/invitation/registration', arrival, { timeoutMs: SEND_WITHIN_MS }),
      );
      return undefined;
    },
    finish: onClose,
    cancel: onClose,
    mediaUri: api.mediaUri,
    explain: (error) =>
      t(error instanceof ApiError && (error.status === 400 || error.status === 409) ? 'refused' : 'notSent'),
  };
  return (
    <SignInFlow
      forms={[form]}
      country={country}
      channel="phone"
      invited={AHEAD}
      begin={(fresh) => ({ ...fresh, visitor: { ...fresh.visitor, draft } })}
      ports={ports}
    />
  );
}
