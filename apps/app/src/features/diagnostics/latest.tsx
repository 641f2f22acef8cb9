import { MAX_PAGE_SIZE } from '@visitor-sign/core/common';
import { type ReactNode, useState } from 'react';
import type { Query } from '@/api';
import { Loaded, PageSection, type Resource, type Resources, useList } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, Row, Stack, Text } from '@/ui';
import { strings } from './strings';

const FIRST_SHOWN = 5;

interface LatestProps<R extends Resource> {
  resource: R;
  query?: Query;
  title: string;
  /** What to do about the rows. */
  hint: string;
  empty: string;
  children(row: Resources[R]): ReactNode;
}

/** The newest rows of a list that can be very long. */
export function Latest<R extends Resource>({
  resource,
  query,
  title,
  hint,
  empty,
  children,
}: LatestProps<R>) {
  const t = useStrings(strings);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const list = useList(resource, { ...query, limit: shown + 1 });
  const showMore = () => setShown(Math.min(shown * 4, MAX_PAGE_SIZE - 1));
  return (
    <PageSection title={title} hint={list.data?.length ? hint : undefined}>
      <Loaded query={list}>
        {(rows) => (
          <Stack>
            {rows.length === 0 && <Text tone="muted">{empty}</Text>}
            {rows.slice(0, shown).map(children)}
            {rows.length > shown && rows.length < MAX_PAGE_SIZE && (
              <Row>
                <Button variant="secondary" small label={t('showMore')} onPress={showMore} />
              </Row>
            )}
          </Stack>
        )}
      </Loaded>
    </PageSection>
  );
}
