import type { RollCallRow } from '@visitor-sign/core/emergency';
import { Button, Dialog, Row, Stack, StatusTag, Text } from '@/ui';
import { call } from './call';
import { doubtsAbout, nameOf, replyOf, timeOf, whoIs, whoMarked } from './describe';
import type { RowHandlers } from './person-row';
import { Portrait } from './portrait';
import { t } from './strings';

const TONES = { safe: 'good', left: 'good', missing: 'caution', needsHelp: 'danger' } as const;
const STATES = ['needsHelp', 'missing', 'left', 'safe'] as const;

type PersonDialogProps = { row: RollCallRow; handlers: RowHandlers; onRead: () => void; onClose: () => void };

export function PersonDialog({
  row,
  handlers: { clock, photo, onMark },
  onRead,
  onClose,
}: PersonDialogProps) {
  const { person, state, mark, replies, attention } = row;
  const { phone } = person;
  const facts = [
    mark && whoMarked(mark, clock),
    whoIs(person),
    person.kind !== 'added' && t('signedIn', { time: timeOf(person.inAt, clock) }),
    doubtsAbout(person, clock),
  ].filter((fact): fact is string => Boolean(fact));
  const actions = STATES.filter((other) => other !== state).map((other) => (
    <Button
      key={other}
      small
      variant={other === 'safe' ? 'primary' : 'secondary'}
      label={t(other)}
      onPress={() => {
        onMark(row, other);
        onClose();
      }}
    />
  ));
  return (
    <Dialog open title={nameOf(person)} onClose={onClose} actions={actions}>
      <Row gap="lg">
        <Portrait person={person} photo={photo} size={96} />
        <Stack grow gap="xs">
          <StatusTag tone={TONES[state]} label={t(state)} />
          {facts.map((fact) => (
            <Text key={fact} variant="hint">
              {fact}
            </Text>
          ))}
        </Stack>
      </Row>
      {replies.map((reply) => (
        <Text key={reply.id}>{replyOf(reply, clock)}</Text>
      ))}
      <Row gap="sm" wrap>
        {phone ? (
          <Button
            variant="secondary"
            small
            icon="call"
            label={t('callNumber', { phone })}
            onPress={() => call(phone)}
          />
        ) : null}
        {attention && <Button variant="secondary" small icon="message" label={t('read')} onPress={onRead} />}
      </Row>
    </Dialog>
  );
}
