import { progressOf } from '@visitor-sign/core/flow';
import { Fragment, memo, useState } from 'react';
import { useStrings } from '@/i18n';
import { Box } from '@/platform/elements';
import { useLatest } from '@/platform/use-latest';
import {
  Button,
  ConfirmDialog,
  IconButton,
  type IconName,
  makeStyles,
  Row,
  Stack,
  Text,
  useTheme,
} from '@/ui';
import { strings } from './strings';
import type { Flow } from './use-flow';

const useStyles = makeStyles(({ colors, space }) => ({
  side: { flex: 1 },
  rule: { flex: 2, minWidth: 0 },
  marks: { maxWidth: '100%' },
  line: { width: space.xl, flexShrink: 1, height: 1, backgroundColor: colors.brass },
  diamond: {
    width: 7,
    height: 7,
    borderWidth: 1,
    borderColor: colors.brass,
    transform: [{ rotate: '45deg' }],
  },
  reached: { backgroundColor: colors.brass },
}));

function StepRule({ step, of }: { step: number; of: number }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const numbers = Array.from({ length: of }, (_, index) => index + 1);
  return (
    <>
      <Text variant="caps" align="center">
        {t('stepOf', { step, of })}
      </Text>
      <Row aria-hidden gap="xs" style={styles.marks}>
        {numbers.map((number) => (
          <Fragment key={number}>
            {number > 1 && <Box style={styles.line} />}
            <Box style={[styles.diamond, number <= step && styles.reached]} />
          </Fragment>
        ))}
      </Row>
    </>
  );
}

type ControlProps = { side: 'start' | 'end'; icon: IconName; label: string; onPress: () => void };

const Control = memo(({ side, ...button }: ControlProps) => (
  <Row justify={side} style={useStyles().side}>
    {useTheme().compact ? <IconButton {...button} /> : <Button variant="quiet" small {...button} />}
  </Row>
));

type BarProps = {
  send: Flow['send'];
  onBack: Flow['onBack'];
  step: number;
  of: number;
  first: boolean;
  /** Leaving would erase something. */
  typed: boolean;
};

// Memoised, since the flow's state changes with every keystroke.
const Bar = memo(({ send, onBack, step, of, first, typed }: BarProps) => {
  const t = useStrings(strings);
  const styles = useStyles();
  const [confirming, setConfirming] = useState(false);
  const cancel = useLatest(() => (typed ? setConfirming(true) : send({ kind: 'cancel' })));
  const back = useLatest(onBack ?? (() => (first ? cancel() : send({ kind: 'back' }))));
  return (
    <Row gap="sm">
      <Control side="start" icon="back" label={t('back')} onPress={back} />
      <Stack gap="sm" align="center" style={styles.rule}>
        {of > 1 && <StepRule step={step} of={of} />}
      </Stack>
      <Control side="end" icon="close" label={t('cancel')} onPress={cancel} />
      {confirming && (
        <ConfirmDialog
          open
          danger
          title={t('leaveTitle')}
          message={t('leaveMessage')}
          confirmLabel={t('leave')}
          cancelLabel={t('carryOn')}
          onConfirm={() => send({ kind: 'cancel' })}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Row>
  );
});

export function StepHeader({ flow: { state, send, onBack } }: { flow: Flow }) {
  const asking = state.phase.kind === 'asking';
  const progress = asking || state.phase.kind === 'saving' ? progressOf(state) : null;
  return (
    <Bar
      send={send}
      onBack={onBack}
      step={progress?.step ?? 0}
      of={progress?.of ?? 0}
      first={asking && state.at === 0}
      typed={asking && state.visitor.draft.person.name !== ''}
    />
  );
}
