import { detailAsked, earlierTopic, isInTheWay, isTyped, type TalkEvent } from '@visitor-sign/core/voice';
import { Buttons, StepFooter, StepFrame, StepShell } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { Button, type IconName, Row, Stack } from '@/ui';
import { Answers, type TalkProps } from './answers';
import { ByHand } from './by-hand';
import { Meter } from './meter';
import type { Prompt } from './prompt';
import { Review } from './review';
import { strings } from './strings';
import type { Turn } from './use-turn';

/** One question: its caption, what was heard, and every way to answer it without speaking. */
export function QuestionScreen({ prompt, turn, ...props }: TalkProps & { prompt: Prompt; turn: Turn }) {
  const t = useStrings(strings);
  const { flow, talk, dispatch } = props;
  const { topic, heard } = talk;
  const detail = detailAsked(talk, flow.state);
  const asking = heard.length === 0;
  const typeable = asking && detail?.kind !== 'choice' && (detail !== undefined || topic.kind === 'contact');
  const typing = typeable && talk.byHand && detail;
  const skippable = asking && (detail ? !isInTheWay(flow.state, detail) : topic.kind === 'contact');
  const speak = () => dispatch({ kind: 'speak' });
  const submit = () => dispatch({ kind: 'give', answer: { value: talk.typed, label: talk.typed } });

  const tool = (icon: IconName, label: string, event: TalkEvent) => (
    <Button variant="quiet" small icon={icon} label={label} onPress={() => dispatch(event)} />
  );
  const tools = (
    <Row justify="center" wrap>
      {typing
        ? tool('mic', t('speakAgain'), { kind: 'speak' })
        : tool('refresh', t('repeat'), { kind: 'repeat' })}
      {skippable && tool('forward', t('skip'), { kind: 'skip' })}
      {typeable && !typing && tool('edit', t('typeIt'), { kind: 'byHand' })}
      {tool('list', t(typing ? 'wholeForm' : 'keyboard'), { kind: 'keyboard', reason: 'chosen' })}
    </Row>
  );
  const meter = !detail?.field?.checkOnly && <Meter turn={turn} onSpeak={speak} />;
  const onBack = !asking || earlierTopic(talk, flow.state) ? () => dispatch({ kind: 'back' }) : undefined;
  const frame = { flow, title: prompt.title, intro: prompt.guide };

  function question() {
    if (typing) {
      const next = isTyped(typing) && <Buttons main={{ label: t('next'), onPress: submit }} />;
      return (
        <StepFrame key={`typing ${typing.path}`} {...frame} footer={next}>
          <ByHand {...props} detail={typing} onSubmit={submit} />
          {tools}
        </StepFrame>
      );
    }
    if (topic.kind === 'review')
      return (
        <StepFrame key="review" {...frame} footer={<StepFooter flow={flow}>{meter}</StepFooter>}>
          <Stack gap="sm">
            <Review {...props} />
            {tools}
          </Stack>
        </StepFrame>
      );
    const footer = (
      <>
        {meter}
        {tools}
      </>
    );
    // A new key for each question, so that a screen reader starts again from its title.
    return (
      <StepFrame key={detail?.path ?? topic.kind} {...frame} centered footer={footer}>
        <Answers {...props} />
      </StepFrame>
    );
  }
  return <StepShell flow={{ ...flow, onBack }}>{question()}</StepShell>;
}
