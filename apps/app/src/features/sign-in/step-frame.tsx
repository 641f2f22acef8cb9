import { shortName } from '@visitor-sign/core/names';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { type HostInstance, Keyboard, type ScrollViewInstance, TextInput, View } from 'react-native';
import { useStrings } from '@/i18n';
import { Heading, makeStyles, Notice, OnField, ScreenBody, ScreenShell, Stack, Text } from '@/ui';
import { useIsolate } from './isolate';
import { RevealContext } from './reveal';
import { StepHeader } from './step-header';
import { strings } from './strings';
import type { Flow } from './use-flow';

type StepFrameProps = {
  flow: Flow;
  title: string;
  intro?: string;
  footer?: ReactNode;
  /** Off where a finger must draw and not scroll. */
  scroll?: boolean;
  /** For a step with no keyboard. */
  centered?: boolean;
  children?: ReactNode;
};

const useStyles = makeStyles(({ space, compact, density }) => ({
  content: { gap: compact || density === 'console' ? space.lg : space.xl },
  fill: { flex: 1 },
  // Makes up for the header, so that the question sits in the middle of the screen.
  raised: { paddingBottom: space.huge },
}));

const isNested = ({ preview, state }: Flow) => preview || state.setup.channel === 'desk';

/** Stays around each `StepFrame` in turn, with the way back and the step rule. */
export function StepShell({ flow, children }: { flow: Flow; children: ReactNode }) {
  return (
    <OnField active={false}>
      <ScreenShell header={<StepHeader flow={flow} />} nested={isNested(flow)}>
        {children}
      </ScreenShell>
    </OnField>
  );
}

/** What every step has: one question, and its buttons above the keyboard. */
export function StepFrame({ flow, title, intro, footer, scroll = true, centered, children }: StepFrameProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const isolate = useIsolate();
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<HostInstance>(null);
  const { group, at, phase } = flow.state;
  const justIn = at === 0 && phase.kind === 'asking' && group?.previous.outcome === 'signedIn';

  const reveal = useCallback((part: HostInstance) => {
    if (content.current) part.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }, []);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) reveal(input);
    });
    return () => shown.remove();
  }, [reveal]);

  return (
    <ScreenBody underHeader scrollRef={scroller} {...{ footer, scroll, centered }}>
      <View
        ref={content}
        collapsable={false}
        style={[styles.content, !scroll && styles.fill, centered && styles.raised]}
      >
        {flow.note}
        {justIn && (
          <Notice
            tone="good"
            message={t('memberIn', { name: isolate(shortName(group.previous.name ?? '')) })}
          />
        )}
        <Stack gap="sm">
          <Heading level={isNested(flow) ? 2 : 1} variant="title" align="center" focusOnMount={!flow.preview}>
            {title}
          </Heading>
          {intro ? (
            <Text tone="muted" align="center">
              {intro}
            </Text>
          ) : null}
        </Stack>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScreenBody>
  );
}
