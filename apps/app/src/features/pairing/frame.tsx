import type { ReactNode } from 'react';
import { ApiError, connectionAdvice, getServerAddress } from '@/api';
import { useStrings } from '@/i18n';
import { Button, Heading, Notice, Ornament, Row, Screen, Stack, Text } from '@/ui';
import { strings } from './strings';

type FrameProps = {
  title: string;
  intro?: string;
  onBack: () => void;
  failure?: unknown;
  children: ReactNode;
};

function Failure({ error }: { error: unknown }) {
  const t = useStrings(strings);
  if (!(error instanceof ApiError)) return <Notice tone="danger" message={t('failed')} />;
  if (error.kind === 'unreachable')
    return (
      <Notice
        tone="danger"
        icon="offline"
        title={t('unreachable')}
        message={`${t('unreachableDetail')} ${connectionAdvice(getServerAddress())}`.trim()}
      />
    );
  const own = { pairing_code_invalid: t('codeInvalid'), not_permitted: t('notAdmin') }[error.code];
  return <Notice tone="danger" message={own ?? error.message} />;
}

export function Frame({ title, intro, onBack, failure, children }: FrameProps) {
  const t = useStrings(strings);
  const header = (
    <Row justify="between">
      <Button variant="quiet" small icon="back" label={t('back')} onPress={onBack} />
      <Text variant="caps">{t('product')}</Text>
    </Row>
  );
  return (
    <Screen centered header={header}>
      <Stack gap="lg">
        <Heading key={title} align="center" focusOnMount>
          {title}
        </Heading>
        <Ornament />
        {intro ? (
          <Text tone="muted" align="center">
            {intro}
          </Text>
        ) : null}
      </Stack>
      {failure ? <Failure error={failure} /> : null}
      {children}
    </Screen>
  );
}
