import { useMutation } from '@tanstack/react-query';
import type { ChannelTest } from '@visitor-sign/core/integrations';
import { useState } from 'react';
import { errorMessage } from '@/features/console';
import { Section } from '@/features/editor';
import { useSession } from '@/features/session';
import { Button, Notice, Row, Stack, TextField } from '@/ui';
import { shared } from './strings';

/** Longer than the server waits for the other side, so that its reason is the one shown. */
const PATIENCE_MS = 60_000;

export function useTest(path = 'integrations/test') {
  const { api, accountPath } = useSession();
  return useMutation({
    mutationFn: (body: object) =>
      api.post<ChannelTest>(`${accountPath}/${path}`, body, { timeoutMs: PATIENCE_MS }),
  });
}

export function TestOutcome({ test: { data, error } }: { test: ReturnType<typeof useTest> }) {
  if (error) return <Notice tone="danger" title={shared('failed')} message={errorMessage(error)} />;
  if (!data) return null;
  if (data.status === 'failed')
    return <Notice tone="danger" title={shared('failed')} message={data.error ?? ''} />;
  return <Notice tone={data.status === 'sent' ? 'good' : 'caution'} message={shared(data.status)} />;
}

export function TestSection({ channel, unsaved }: { channel: 'email' | 'sms'; unsaved: boolean }) {
  const { user } = useSession().me;
  const kind = channel === 'email' ? 'email' : 'phone';
  const [to, setTo] = useState(user[kind] ?? '');
  const test = useTest();
  const ready = !unsaved && to.trim() !== '';
  const send = () => ready && test.mutate({ channel, to });
  return (
    <Section title={shared('test')} hint={unsaved ? shared('saveFirst') : undefined}>
      <Row gap="sm" align="end">
        <Stack grow>
          <TextField kind={kind} label={shared('testTo')} value={to} onChange={setTo} onSubmit={send} />
        </Stack>
        <Button
          variant="secondary"
          label={shared('test')}
          busy={test.isPending}
          disabled={!ready}
          onPress={send}
        />
      </Row>
      {!unsaved && <TestOutcome test={test} />}
    </Section>
  );
}
