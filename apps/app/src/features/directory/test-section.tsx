import type { LdapTest } from '@visitor-sign/core/directory';
import { errorMessage, formatDateTime } from '@/features/console';
import { figure } from '@/features/imports';
import { Button, Notice, Row, Stack, Text } from '@/ui';
import { useDirectoryCall } from './queries';
import { t } from './strings';

export function TestSection({ verifiedAt, unsaved }: { verifiedAt: string | null; unsaved: boolean }) {
  const test = useDirectoryCall<LdapTest>('post', '/test');
  const { people, failure } = (unsaved ? undefined : test.data) ?? {};
  const state = verifiedAt ? t('verifiedAt', { time: formatDateTime(verifiedAt) }) : t('untested');
  return (
    <Stack gap="md">
      <Row gap="md">
        <Stack grow>
          <Text variant="strong">{state}</Text>
          <Text variant="hint">{t(unsaved ? 'saveFirst' : 'testHint')}</Text>
        </Stack>
        <Button
          variant="secondary"
          label={t('test')}
          busy={test.isPending}
          disabled={unsaved}
          onPress={() => test.mutate({})}
        />
      </Row>
      {test.error && <Notice tone="danger" message={errorMessage(test.error)} />}
      {failure && <Notice tone="danger" title={t(`${failure.stage}Failed`)} message={failure.message} />}
      {people ? <Notice tone="good" message={t('found', { count: people, number: figure(people) })} /> : null}
    </Stack>
  );
}
