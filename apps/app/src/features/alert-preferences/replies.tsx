import { ANSWER_WORDS, HOST_ANSWERS, type HostAnswer, type HostReply } from '@visitor-sign/core/host-replies';
import type { Visit } from '@visitor-sign/core/visits';
import { formatAgo, showError, useAction, useNow } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Notice, Row, Stack, StatusTag, Text } from '@/ui';
import { strings } from './strings';

const toneOf = ({ answer }: HostReply) => (answer === 'cannotCome' ? 'caution' : 'good');

export function ReplyTag({ reply }: { reply: HostReply }) {
  const t = useStrings(strings);
  return <StatusTag tone={toneOf(reply)} label={t(reply.answer)} />;
}

/** The host's answer so far, and the buttons with which they, or reception on the phone to them, give one. */
export function ReplyActions({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const { me } = useSession();
  const now = useNow();
  const { id, status, hostUserId, hostReply: reply } = visit;
  const send = useAction('visits', (api, accountPath, answer: HostAnswer) =>
    api.post(`${accountPath}/visits/${id}/reply`, { answer }),
  );
  if (status !== 'signedIn' || !(hostUserId ?? reply)) return null;
  const prompt = t(hostUserId === me.user.id ? 'answerOwn' : 'answerFor');
  return (
    <Stack gap="sm">
      {reply && (
        <Notice
          tone={toneOf(reply)}
          icon="message"
          title={t('answered', { name: reply.byName, answer: ANSWER_WORDS[reply.answer] })}
          message={t('answeredAt', { ago: formatAgo(reply.at, now) })}
        />
      )}
      <Text variant="hint">{prompt}</Text>
      <Row role="group" aria-label={prompt} gap="xs" wrap>
        {HOST_ANSWERS.map((answer) => (
          <Button
            key={answer}
            variant="secondary"
            small
            label={ANSWER_WORDS[answer]}
            busy={send.isPending && send.variables === answer}
            onPress={() => send.mutate(answer, { onError: showError })}
          />
        ))}
      </Row>
    </Stack>
  );
}
