import { type AlertPage, ANSWER_WORDS, HOST_ANSWERS, type HostAnswer } from '@visitor-sign/core/host-replies';
import { useStrings } from '@/i18n';
import { Button, makeStyles, Notice, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

const ICONS = { onMyWay: 'check', fiveMinutes: 'clock', cannotCome: 'close' } as const;

const useStyles = makeStyles(() => ({ answer: { flexGrow: 1, flexBasis: 200, paddingHorizontal: 0 } }));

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
  const styles = useStyles();
  if (!canAnswer) return hasLeft ? <Notice icon="sign-out" message={t('left')} /> : null;
  const intended = HOST_ANSWERS.find((answer) => answer === suggested);
  const main = reply?.answer ?? intended ?? 'onMyWay';
  const declined = reply?.answer === 'cannotCome';
  return (
    <Stack role="group" aria-label={t('answers')} gap="sm">
      {/* One line either way, for the same reason as the notice below. */}
      <Text variant={intended && !reply ? 'label' : 'hint'} align="center" lines={1}>
        {t(intended && !reply ? 'unsent' : 'confirm')}
      </Text>
      <Row gap="sm" wrap align="stretch">
        {HOST_ANSWERS.map((answer) => (
          <Button
            key={answer}
            variant={answer === main ? 'primary' : 'secondary'}
            icon={ICONS[answer]}
            label={ANSWER_WORDS[answer]}
            style={styles.answer}
            busy={busy === answer}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </Row>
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
