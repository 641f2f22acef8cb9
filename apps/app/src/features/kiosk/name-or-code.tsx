import { type ReactNode, useState } from 'react';
import { CodeScanner } from '@/features/scanning';
import { useStrings } from '@/i18n';
import { Button, Stack, Text, TextField } from '@/ui';
import { Question } from './question';
import { strings } from './strings';

type NameOrCodeProps = {
  title: string;
  name: string;
  onName: (name: string) => void;
  /** What to do next, under the matches. */
  advice?: string;
  scanLabel: string;
  /** Answers with what is wrong with the code, if anything is. */
  onCode: (code: string) => string | undefined;
  onBack: () => void;
  failure?: string;
  /** The matches. */
  children: ReactNode;
};

/** Asks who someone is: by typing their name, or by showing a QR code. */
export function NameOrCode({ name, onName, advice, scanLabel, onCode, children, ...frame }: NameOrCodeProps) {
  const t = useStrings(strings);
  const [scan, setScan] = useState<{ error?: string }>();
  const other = scan ? (
    <Button
      variant="secondary"
      small
      icon="edit"
      label={t('typeInstead')}
      onPress={() => setScan(undefined)}
    />
  ) : (
    <Button variant="secondary" small icon="qr" label={scanLabel} onPress={() => setScan({})} />
  );
  return (
    <Question {...frame} aside={other}>
      {scan ? (
        <CodeScanner error={scan.error} onCode={(code) => setScan({ error: onCode(code) })} />
      ) : (
        <Stack gap="sm">
          <TextField
            label={t('yourName')}
            kind="name"
            autofill={false}
            autoFocus
            maxLength={200}
            value={name}
            onChange={onName}
          />
          <Stack>{children}</Stack>
          <Text variant="hint" live>
            {advice ?? ''}
          </Text>
        </Stack>
      )}
    </Question>
  );
}
