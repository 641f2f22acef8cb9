import {
  type Answer,
  asksYesOrNo,
  choicesOf,
  detailAsked,
  givenFor,
  isTyped,
  shownFor,
  type Talk,
} from '@visitor-sign/core/voice';
import { Buttons, type Flow } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { Button, ChoiceRow, Divider, makeStyles, Row, Stack, Text } from '@/ui';
import { strings } from './strings';
import type { Dispatch } from './use-talk';

export type TalkProps = { flow: Flow; talk: Talk; dispatch: Dispatch };

const useStyles = makeStyles(({ colors, space }) => ({
  quote: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  number: { minWidth: space.xl },
}));

function Quote({ label, text, detail }: { label: string; text: string; detail?: string | null | undefined }) {
  return (
    <Stack gap="xs" padY="lg" style={useStyles().quote}>
      <Text variant="caps" align="center">
        {label}
      </Text>
      <Text variant={text.length > 32 ? 'section' : 'title'} tone="brand" align="center" live>
        {text}
      </Text>
      {detail ? (
        <Text variant="hint" align="center">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

function Choices({
  choices,
  numbered,
  picked,
  dispatch,
}: {
  choices: Answer[];
  numbered: number;
  picked: Answer[];
  dispatch: Dispatch;
}) {
  const styles = useStyles();
  return (
    <Stack>
      <Divider />
      {choices.map((answer, at) => (
        <ChoiceRow
          key={answer.value}
          label={answer.label}
          detail={answer.host?.department ?? undefined}
          selected={picked.some(({ value }) => value === answer.value)}
          leading={
            numbered > 0 && (
              <Text variant="section" tone="brand" style={styles.number}>
                {at < numbered ? at + 1 : ''}
              </Text>
            )
          }
          onPress={() => dispatch({ kind: 'give', answer })}
        />
      ))}
    </Stack>
  );
}

/** What was heard and what can be said, all of which can be tapped as well. */
export function Answers({ flow: { state }, talk, dispatch }: TalkProps) {
  const t = useStrings(strings);
  const detail = detailAsked(talk, state);
  const choices = choicesOf(talk, state);
  const [heard] = talk.heard;
  const standing = detail && shownFor(state, detail);
  if (choices.length > 0) {
    const picked = detail && !heard ? givenFor(state.visitor.draft, detail) : [];
    return <Choices {...{ choices, picked, dispatch }} numbered={talk.heard.length} />;
  }
  if (!asksYesOrNo(talk)) return standing ? <Quote label={t('current')} text={standing} /> : null;
  return (
    <Stack gap="xl">
      {heard && <Quote label={t('heard')} text={heard.label} detail={heard.host?.department} />}
      <Stack gap="xs">
        <Buttons
          main={{ label: t('yes'), onPress: () => dispatch({ kind: 'yes' }) }}
          other={{ label: t('no'), onPress: () => dispatch({ kind: 'no' }) }}
        />
        {detail && isTyped(detail) && (
          <Row justify="center">
            <Button
              variant="quiet"
              small
              icon="edit"
              label={t('edit')}
              onPress={() => dispatch({ kind: 'byHand' })}
            />
          </Row>
        )}
      </Stack>
    </Stack>
  );
}
