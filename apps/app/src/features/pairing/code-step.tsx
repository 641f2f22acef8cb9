import { useState } from 'react';
import { needsServerAddress } from '@/api';
import { useQueue } from '@/features/queue';
import { useStrings } from '@/i18n';
import { Button, Notice, Row, Stack, TextField } from '@/ui';
import { Frame } from './frame';
import { strings } from './strings';
import type { Attempt } from './use-attempt';

type CodeStepProps = {
  revoked: boolean;
  code: string;
  attempt: Attempt;
  onChange: (code: string) => void;
  onSubmit: () => void;
  onBack: () => void;
  onGo: (step: 'scan' | 'admin' | 'recover' | 'address') => void;
};

export function CodeStep({ revoked, code, attempt, onChange, onSubmit, onGo, onBack }: CodeStepProps) {
  const t = useStrings(strings);
  const unsent = useQueue(({ entries }) => entries.length);
  const [tried, setTried] = useState(false);
  const empty = code.trim() === '';
  const submit = () => (empty ? setTried(true) : onSubmit());
  return (
    <Frame
      title={t(revoked ? 'revoked' : 'title')}
      intro={t(revoked ? 'revokedDetail' : 'intro')}
      failure={attempt.failure}
      onBack={onBack}
    >
      {unsent > 0 && (
        <Notice
          tone="caution"
          message={t('unsent', { count: unsent })}
          action={{ label: t('recoverNow'), onPress: () => onGo('recover') }}
        />
      )}
      <TextField
        label={t('code')}
        kind="code"
        maxLength={40}
        value={code}
        error={tried && empty ? t('codeEmpty') : undefined}
        onChange={onChange}
        onSubmit={submit}
      />
      <Stack gap="sm">
        <Button label={t('pair')} busy={attempt.busy} onPress={submit} />
        <Row gap="sm" justify="center" wrap>
          <Button variant="quiet" small icon="qr" label={t('scan')} onPress={() => onGo('scan')} />
          <Button variant="quiet" small icon="key" label={t('asAdmin')} onPress={() => onGo('admin')} />
          {needsServerAddress && (
            <Button
              variant="quiet"
              small
              icon="globe"
              label={t('changeAddress')}
              onPress={() => onGo('address')}
            />
          )}
        </Row>
      </Stack>
    </Frame>
  );
}
