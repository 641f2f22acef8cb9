import type { Person, PersonSummary } from '@visitor-sign/core/people';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';
import { ApiError } from '@/api';
import { formatDateTime, Loaded, useAccountQuery, useOne } from '@/features/console';
import { DownloadStatus, useDownload } from '@/features/downloads';
import { PaneFrame, type Slot } from '@/features/editor';
import { useAdminOfAll } from '@/features/privacy';
import { useStrings } from '@/i18n';
import { Avatar, Button, Heading, IconButton, makeStyles, Row, Stack, Text } from '@/ui';
import { CorrectDialog } from './correct-dialog';
import { detailsOf } from './describe';
import { EraseDialog, WaitingErasure } from './erasing';
import { Merging } from './merging';
import { PersonVisits } from './person-visits';
import { strings } from './strings';

/** Closes the pane of someone who has been erased or merged elsewhere, so that their name leaves the screen. */
function useCloseWhenGone(id: string, close: () => void): void {
  const { error } = useOne('people', id);
  const gone = error instanceof ApiError && error.status === 404;
  const onGone = useEffectEvent(close);
  useEffect(() => {
    if (gone) onGone();
  }, [gone]);
}

export function PersonPane({ slot, person }: { slot: Slot<'people'>; person: Person }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const manages = useAdminOfAll();
  const download = useDownload();
  const summary = useAccountQuery<PersonSummary>('people', `people/${person.id}/summary`, {
    enabled: manages,
  });
  const [asking, setAsking] = useState<'correct' | 'erase'>();
  const stopAsking = () => setAsking(undefined);
  useCloseWhenGone(person.id, slot.onRemoved);
  const over = slot.place === 'over';

  function askToErase() {
    void summary.refetch();
    setAsking('erase');
  }

  const header = (
    <Row gap="md" padY="sm" style={!over && styles.indented}>
      {over ? (
        <IconButton icon="back" label={t('back')} onPress={slot.onClose} />
      ) : (
        <Avatar name={person.name} size={48} />
      )}
      <Stack grow>
        <Heading level={2} lines={2} focusOnMount>
          {person.name}
        </Heading>
        <Text tone="muted">{detailsOf(person)}</Text>
      </Stack>
      {!over && <IconButton icon="close" tone="muted" label={t('close')} onPress={slot.onClose} />}
    </Row>
  );
  return (
    <PaneFrame role="region" aria-label={person.name} header={header}>
      <ScrollView contentContainerStyle={styles.content}>
        {person.erasureAskedAt && <WaitingErasure person={person} summary={summary.data} />}
        {manages && (
          <Row gap="sm" wrap>
            <Button
              variant="secondary"
              small
              icon="edit"
              label={t('correct')}
              onPress={() => setAsking('correct')}
            />
            <Button
              variant="secondary"
              small
              icon="download"
              label={t('export')}
              disabled={download.busy}
              onPress={() =>
                download.start({ path: `people/${person.id}/export`, name: `${person.name}.zip` })
              }
            />
            {!person.erasureAskedAt && (
              <Button
                variant="secondary"
                small
                icon="trash"
                label={t('erase')}
                disabled={!summary.data}
                onPress={askToErase}
              />
            )}
          </Row>
        )}
        <DownloadStatus download={download} />
        <Text variant="hint">{t('since', { date: formatDateTime(person.createdAt) })}</Text>
        <PersonVisits personId={person.id} />
        {manages && (
          <Loaded query={summary}>{({ lookalikes }) => <Merging {...{ person, lookalikes }} />}</Loaded>
        )}
      </ScrollView>
      {asking === 'correct' && <CorrectDialog person={person} onClose={stopAsking} />}
      {asking === 'erase' && summary.data && (
        <EraseDialog person={person} summary={summary.data} onErased={slot.onRemoved} onClose={stopAsking} />
      )}
    </PaneFrame>
  );
}

const useStyles = makeStyles(({ space, compact }) => ({
  indented: { paddingStart: space.xl - space.xs },
  content: { gap: space.md, padding: compact ? space.lg : space.xl },
}));
