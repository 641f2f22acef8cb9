import type { SignInResult } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { useState } from 'react';
import { useStrings } from '@/i18n';
import { Button, Heading, Ornament, Screen, Stack, Text } from '@/ui';
import type { SignInPorts } from './ports';
import { SignInFlow } from './sign-in-flow';
import { strings } from './strings';

export type SignInPreviewProps = Partial<
  Pick<SignInPorts, 'searchHosts' | 'mediaUri' | 'passFacts' | 'PassSamples'>
> & {
  form: Form;
  country: string | null;
};

/** The flow with nothing behind it. It starts again when it ends or the form changes. */
export function SignInPreview({ form, country, searchHosts = () => [], ...given }: SignInPreviewProps) {
  const [round, setRound] = useState(0);
  const [ending, setEnding] = useState<SignInResult & { key: string }>();
  const t = useStrings(strings);
  const key = `${round} ${JSON.stringify(form)}`;
  const restart = () => setRound(round + 1);
  // The words after a refused pass are the admin's own, and worth seeing.
  const finish = (result: SignInResult) => (result.title ? setEnding({ ...result, key }) : restart());
  if (ending?.key === key)
    return (
      <Screen centered nested>
        <Stack gap="lg" align="center">
          <Heading level={2} variant="title" align="center">
            {ending.title}
          </Heading>
          <Ornament />
          <Text align="center">{ending.message}</Text>
          <Button variant="secondary" label={t('back')} onPress={restart} />
        </Stack>
      </Screen>
    );
  return (
    <SignInFlow
      key={key}
      preview
      forms={[form]}
      country={country}
      channel="kiosk"
      ports={{ ...given, searchHosts, submit: async () => undefined, finish, cancel: restart }}
    />
  );
}
