import { isAccountedFor, type RollCallRow, type Safety } from '@visitor-sign/core/emergency';
import { memo } from 'react';
import { View } from 'react-native';
import type { Clock } from '@/features/console';
import { Button, IconButton, makeStyles, Row, Stack, StatusTag, Text, Touchable, useTheme } from '@/ui';
import { wash } from '@/ui/palette';
import { call } from './call';
import { doubtsAbout, nameOf, replyOf, whoIs, whoMarked } from './describe';
import { Portrait } from './portrait';
import { t } from './strings';
import type { Warden } from './warden';

export interface RowHandlers {
  clock: Clock;
  photo: Warden['photo'];
  onMark(row: RollCallRow, state: Safety): void;
  onOpen(personId: string): void;
}

type PersonRowProps = { row: RollCallRow; handlers: RowHandlers };

function Words({ row, clock }: { row: RollCallRow; clock: Clock }) {
  const { person, state, mark, heads, replies } = row;
  const found = isAccountedFor(state);
  const detail = found && mark ? `${t(state)} ${whoMarked(mark, clock)}` : whoIs(person);
  const doubts = found ? '' : doubtsAbout(person, clock);
  const unread = heads.filter(({ attention }) => attention);
  return (
    <Stack grow>
      <Text variant="strong">{nameOf(person)}</Text>
      {state === 'needsHelp' && <StatusTag tone="danger" label={t('needsHelp')} />}
      {detail ? <Text variant="hint">{detail}</Text> : null}
      {doubts ? (
        <Text variant="hint" tone="caution">
          {doubts}
        </Text>
      ) : null}
      {(unread.length > 0 ? unread : replies.slice(-1)).map((reply) => (
        <Text
          key={reply.id}
          variant={unread.length > 0 ? 'label' : 'hint'}
          tone={unread.length > 0 ? 'danger' : 'muted'}
        >
          {replyOf(reply, clock)}
        </Text>
      ))}
    </Stack>
  );
}

function Person({ row, handlers: { clock, photo, onMark, onOpen } }: PersonRowProps) {
  const styles = useStyles();
  const { target } = useTheme();
  const { person, state, attention } = row;
  const { phone } = person;
  const name = nameOf(person);
  const markSafe = () => onMark(row, 'safe');
  const body = (
    <>
      <Portrait person={person} photo={photo} size={target - 4} />
      <Words row={row} clock={clock} />
    </>
  );
  return (
    <Row role="listitem" style={[styles.row, (state === 'needsHelp' || attention) && styles.urgent]}>
      {isAccountedFor(state) ? (
        <>
          <View style={styles.body}>{body}</View>
          <Button
            variant="quiet"
            small
            icon="undo"
            label={t('undo')}
            spokenLabel={t('undoFor', { name })}
            onPress={() => onMark(row, 'missing')}
          />
        </>
      ) : (
        <>
          {/* A finger can tap the whole row. A keyboard or a screen reader has the button, which says what it does. */}
          <Touchable role="none" accessible={false} tabIndex={-1} style={styles.body} onPress={markSafe}>
            {body}
          </Touchable>
          {phone ? <IconButton icon="call" label={t('call', { name })} onPress={() => call(phone)} /> : null}
          <Button
            variant="secondary"
            small
            label={t('markSafe')}
            spokenLabel={t('markSafeFor', { name })}
            onPress={markSafe}
          />
        </>
      )}
      <IconButton icon="more" tone="muted" label={t('more', { name })} onPress={() => onOpen(person.id)} />
    </Row>
  );
}

const marksOf = ({ heads }: RollCallRow) => heads.map(({ id, at }) => id + at).join();

/** Rows are worked out anew for every mark, and only those that differ are drawn again. */
export const PersonRow = memo(
  Person,
  (a, b) => a.handlers === b.handlers && a.row.person === b.row.person && marksOf(a.row) === marksOf(b.row),
);

const useStyles = makeStyles(({ colors, space }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  // In the dark, the wash alone is grey.
  urgent: {
    backgroundColor: wash(colors.danger, colors),
    borderStartWidth: space.xs,
    borderStartColor: colors.danger,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
}));
