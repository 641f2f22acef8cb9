import { isAnswered, isLastStep } from '@visitor-sign/core/flow';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n';
import { Button, type ButtonProps, makeStyles, Notice, Row, Text, useTheme } from '@/ui';
import type { SignInPorts } from './ports';
import { strings } from './strings';
import type { Flow } from './use-flow';

const useStyles = makeStyles(() => ({ button: { flexGrow: 1, flexShrink: 1, flexBasis: 0 } }));

/** A step's main button, with its quieter one before it. They share a row to leave room above the keyboard. */
export function Buttons({ main, other }: { main: ButtonProps; other?: ButtonProps | undefined }) {
  const styles = useStyles();
  const { compact } = useTheme();
  return (
    <Row gap="md" align="stretch">
      {other && <Button variant="secondary" small={compact} style={styles.button} {...other} />}
      <Button style={styles.button} {...main} />
    </Row>
  );
}

/** Says why the main button waits. It keeps its line when empty, so that nothing moves under a finger. */
export function Waiting({ reason }: { reason: string | null }) {
  return (
    <Text variant="hint" align="center" lines={2} live>
      {reason ?? '\u00a0'}
    </Text>
  );
}

export function Failure({ error, ports }: { error: unknown; ports: SignInPorts }) {
  const t = useStrings(strings);
  const full = error instanceof Error && 'full' in error && error.full === true;
  return <Notice tone="danger" message={ports.explain?.(error) ?? t(full ? 'storageFull' : 'notSaved')} />;
}

type StepFooterProps = {
  flow: Flow;
  /** Keeps the buttons off although the machine would go on. */
  wait?: boolean;
  label?: string | undefined;
  beforeNext?: () => void;
  children?: ReactNode;
};

/** Next, or on the last step Sign in and the way to add another person. */
export function StepFooter({ flow, wait = false, label, beforeNext, children }: StepFooterProps) {
  const t = useStrings(strings);
  const { state, failure } = flow;
  const { invited } = state.setup;
  const last = isLastStep(state);
  const saving = state.phase.kind === 'saving' ? state.phase : null;
  const button = (words: string, another: boolean): ButtonProps => ({
    label: words,
    disabled: wait || !isAnswered(state),
    busy: saving?.another === another,
    onPress: () => {
      beforeNext?.();
      flow.send({ kind: 'next', another });
    },
  });
  return (
    <>
      {failure && <Failure error={failure.error} ports={flow.ports} />}
      {children}
      <Buttons
        main={button(label ?? t(last ? (invited?.ahead ? 'finish' : 'signIn') : 'next'), false)}
        other={last && !invited ? button(t('addAnother'), true) : undefined}
      />
    </>
  );
}
