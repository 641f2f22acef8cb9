import { type AlertPage, ANSWER_WORDS, HOST_ANSWERS, type HostAnswer } from '@visitor-sign/core/host-replies';
import { useStrings } from '@/i18n';
import { Button, Notice, Stack, Text } from '@/ui';
import { strings } from './strings';

const ICONS = { onMyWay: 'check', fiveMinutes: 'clock', cannotCome: 'close' } as const;

interface AnswersProps {
  page: AlertPage;
  /** The answer whose button in the e-mail opened this page. */
  suggested: string | undefined;
  busy: string | undefined;
  onAnswer(answer: HostAnswer): void;
}

/** Nothing is sent until a button is pressed, since mail scanners open links and run their scripts. */
export function Answers({ page: { reply, canAnswer, hasLeft }, suggested, busy, onAnswer }: AnswersProps) {
  const t = useStrings(strings);
  if (!canAnswer) return hasLeft ? <Notice icon="sign-out" message={t('left')} /> : null;
  const main = HOST_ANSWERS.find((answer) => answer === suggested) ?? 'onMyWay';
  const declined = reply?.answer === 'cannotCome';
  return (
    <Stack role="group" aria-label={t('answers')} gap="sm">
      <Text variant="hint" align="center">
        {t('confirm')}
      </Text>
      {HOST_ANSWERS.map((answer) => (
        <Button
          key={answer}
          variant={!reply && answer === main ? 'primary' : 'secondary'}
          icon={ICONS[answer]}
          label={ANSWER_WORDS[answer]}
          busy={busy === answer}
          onPress={() => onAnswer(answer)}
        />
      ))}
      {/* Below the buttons, or they would move, and a double tap would give another answer. */}
      {reply && (
        <Notice
          tone={declined ? 'caution' : 'good'}
          title={t('answered', { name: reply.byName, answer: ANSWER_WORDS[reply.answer] })}
          message={t(declined ? 'declinedDetail' : 'answeredDetail')}
        />
      )}
    </Stack>
  );
}
