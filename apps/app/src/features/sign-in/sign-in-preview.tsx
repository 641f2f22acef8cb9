import type { Form } from '@visitor-sign/core/forms';
import { useState } from 'react';
import type { SignInPorts } from './ports';
import { SignInFlow } from './sign-in-flow';

export type SignInPreviewProps = Partial<Pick<SignInPorts, 'searchHosts' | 'mediaUri'>> & {
  form: Form;
  country: string | null;
};

/** The flow with nothing behind it. It starts again when it ends or the form changes. */
export function SignInPreview({ form, country, searchHosts = () => [], mediaUri }: SignInPreviewProps) {
  const [round, setRound] = useState(0);
  const restart = () => setRound(round + 1);
  return (
    <SignInFlow
      key={`${round} ${JSON.stringify(form)}`}
      preview
      forms={[form]}
      country={country}
      channel="kiosk"
      ports={{ searchHosts, mediaUri, submit: async () => undefined, finish: restart, cancel: restart }}
    />
  );
}
