import { type ReactNode, useState } from 'react';
import { keepFocusInside } from '@/platform/focus-keeper';
import {
  Button,
  ConfirmDialog,
  Divider,
  DoubleTapShield,
  IconButton,
  Notice,
  Row,
  Stack,
  Text,
  TextField,
} from '@/ui';
import { AddDialog } from './add-dialog';
import { Band } from './band';
import { Columns } from './columns';
import { nameOf } from './describe';
import { EndDialog } from './end-dialog';
import { Notices } from './notices';
import { Panes, useRoom } from './panes';
import { PersonDialog } from './person-dialog';
import { printList } from './print';
import { t } from './strings';
import { useAct } from './use-act';
import { useRollCall } from './use-roll-call';
import type { RollCallProps } from './warden';

/** Fills its parent. `aside` stands in the head, before End. */
export function RollCall({ aside, ...props }: RollCallProps & { aside?: ReactNode }) {
  const { warden, ongoing } = props;
  const roll = useRollCall(props);
  const { filter, opened, undoable } = roll;
  const { narrow, ...room } = useRoom();
  // A drill has one more button.
  const tight = ongoing.drill ? narrow : room.tight;
  const [dialog, setDialog] = useState<'add' | 'end' | 'real'>();
  const { save, failed } = useAct(warden);
  const close = () => setDialog(undefined);
  const live = ongoing.status !== 'unconfirmed';
  const tools = [
    { icon: 'plus', label: t('add'), onPress: () => setDialog('add') },
    { icon: 'printer', label: t('print'), onPress: () => printList(warden, roll.rows) },
  ] as const;

  function makeReal() {
    close();
    void save({ kind: 'emergencyStart', message: ongoing.message, evacuate: ongoing.evacuate, drill: false });
  }

  const search = (
    <Stack grow>
      <TextField
        kind="search"
        hideLabel
        label={t('search')}
        placeholder={t('searchShort')}
        autofill={false}
        value={filter.query}
        onChange={filter.setQuery}
      />
    </Stack>
  );
  const switches = (
    <>
      {(roll.unreachedCount > 0 || filter.unreachedOnly) && (
        <Button
          small
          variant={filter.unreachedOnly ? 'primary' : 'secondary'}
          icon={filter.unreachedOnly ? 'close' : 'filter'}
          label={t('unreachedOnly', { count: roll.unreachedCount })}
          onPress={() => filter.setUnreachedOnly(!filter.unreachedOnly)}
        />
      )}
      {live && ongoing.drill && (
        <Button
          small
          variant="secondary"
          icon="alarm"
          label={t('makeReal')}
          onPress={() => setDialog('real')}
        />
      )}
    </>
  );
  const head = (
    <>
      <Band {...props} counts={roll.counts} narrow={narrow}>
        {aside}
        {live && <Button small label={t('end')} onPress={() => setDialog('end')} />}
      </Band>
      <Stack gap="sm" padX={narrow ? 'lg' : 'xl'} padY="md">
        {(roll.failed || failed) && <Notice tone="danger" message={t('notSaved')} />}
        <Notices {...props} safe={roll.safe} onRead={roll.read} />
        <Row gap="sm">
          {search}
          {!tight && switches}
          {tools.map((tool) =>
            tight ? (
              <IconButton key={tool.icon} {...tool} />
            ) : (
              <Button key={tool.icon} small variant="secondary" {...tool} />
            ),
          )}
        </Row>
        {tight && <Row gap="sm">{switches}</Row>}
      </Stack>
    </>
  );
  return (
    <Stack grow ref={keepFocusInside}>
      <Panes head={head}>
        <Columns roll={roll} narrow={narrow} />
        {/* The rows lie where Start, Unlock or a dialog's button was, and one tap on a row marks it safe. */}
        <DoubleTapShield key={`${ongoing.id} ${dialog} ${opened?.person.id}`} />
      </Panes>
      {undoable && (
        <>
          <Divider />
          <Row gap="md" justify="between" padX={narrow ? 'lg' : 'xl'} padY="xs">
            <Text lines={2} live>
              {t('marked', { name: nameOf(undoable.row.person), state: t(undoable.row.state) })}
            </Text>
            <Button variant="quiet" small icon="undo" label={t('undo')} onPress={undoable.undo} />
          </Row>
        </>
      )}
      {opened && (
        <PersonDialog
          row={opened}
          handlers={roll.handlers}
          onRead={() => roll.read(opened)}
          onClose={roll.close}
        />
      )}
      {dialog === 'add' && <AddDialog {...props} onClose={close} />}
      {dialog === 'end' && <EndDialog {...props} missing={roll.missing} onClose={close} />}
      <ConfirmDialog
        open={dialog === 'real'}
        danger
        title={t('realTitle')}
        message={t('realMessage')}
        confirmLabel={t('startReal')}
        onConfirm={makeReal}
        onCancel={close}
      />
    </Stack>
  );
}
