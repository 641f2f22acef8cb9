import { tidyText } from '@visitor-sign/core/flow';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '@/i18n';
import { Button, Row, Stack, TextField } from '@/ui';
import { StepFooter } from '../step-footer';
import { StepFrame } from '../step-frame';
import type { Flow } from '../use-flow';
import { PAD, SignaturePad } from './signature-pad';
import { strings } from './strings';

/** A stray touch is not a signature. */
const MIN_POINTS = 3;
/** Below this, as on a phone on its side, the pad and its buttons do not fit without scrolling. */
const SHORT_SCREEN = 560;

export function SignatureStep({ flow }: { flow: Flow }) {
  const t = useStrings(strings);
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const { signature } = flow.state.visitor;
  const [typing, setTyping] = useState(signature?.kind === 'typed');
  const [typed, setTyped] = useState(signature?.kind === 'typed' ? signature.text : '');
  const [strokes, setStrokes] = useState(signature?.kind === 'drawn' ? signature.strokes : []);

  const draw = (drawn: number[][]) => {
    setTyping(false);
    setStrokes(drawn);
    const signed = drawn.flat().length >= 2 * MIN_POINTS;
    flow.send({ kind: 'sign', signature: signed ? { kind: 'drawn', ...PAD, strokes: drawn } : null });
  };
  const type = (value: string) => {
    setTyping(true);
    setTyped(value);
    const text = tidyText(value);
    flow.send({ kind: 'sign', signature: text ? { kind: 'typed', text } : null });
  };
  return (
    <StepFrame
      flow={flow}
      title={t('signTitle')}
      scroll={typing || short}
      footer={<StepFooter flow={flow} />}
    >
      {typing ? (
        <Stack gap="sm">
          <TextField
            label={t('typedSignature')}
            kind="name"
            autofill={false}
            autoFocus
            required
            maxLength={200}
            value={typed}
            onChange={type}
          />
          <Row>
            <Button
              variant="quiet"
              small
              icon="signature"
              label={t('drawInstead')}
              onPress={() => draw(strokes)}
            />
          </Row>
        </Stack>
      ) : (
        <SignaturePad strokes={strokes} onChange={draw}>
          <Row justify="between" gap="sm">
            <Button variant="quiet" small icon="edit" label={t('typeInstead')} onPress={() => type(typed)} />
            <Button
              variant="quiet"
              small
              icon="trash"
              label={t('clear')}
              disabled={strokes.length === 0}
              onPress={() => draw([])}
            />
          </Row>
        </SignaturePad>
      )}
    </StepFrame>
  );
}
