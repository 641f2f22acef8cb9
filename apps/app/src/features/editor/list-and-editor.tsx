import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Query } from '@/api';
import { Loaded, type Resources, useList, useUrlParams } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, EmptyState, type IconName, makeStyles, Row, Stack, TextField, useTheme } from '@/ui';
import { draftsUnder, useDraftKey } from './drafts';
import { OpenedRecord } from './opened-record';
import { type ListColumn, RecordTable, searchItems } from './record-table';
import type { Editable, Slot } from './slot';
import { strings } from './strings';
import { useDiscardQuestion } from './use-discard-question';
import { usePages } from './use-pages';

const NEW = 'new';
/** In a narrower window the editor stands over the list. */
const SIDE_BY_SIDE = { plain: 1100, wide: 1400 };

interface ListAndEditorProps<R extends Editable> {
  resource: R;
  /** Limits the list to one building. */
  buildingId?: string;
  /** For lists of thousands, which the server searches and orders. */
  paged?: boolean;
  /** What a paged list asks the server for, besides the search. */
  filter?: Query;
  columns: ListColumn<Resources[R]>[];
  /** The key of the column that sorts the list at first, if not the first column. */
  order?: string;
  /** The editor has a preview, and needs more room before the list fits beside it. */
  wide?: boolean;
  icon: IconName;
  words(key: 'title' | 'add' | 'search' | 'emptyTitle' | 'emptyMessage'): string;
  /** Above the list: a filter or a warning. */
  above?: ReactNode;
  editor(slot: Slot<R>): ReactNode;
}

/** A list with search and sorting, and the editor of one of its records. The URL holds `q`, `sort` and `id`. */
export function ListAndEditor<R extends Editable>(props: ListAndEditorProps<R>) {
  const { resource, buildingId, paged = false, columns, icon, words, above, editor } = props;
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const beside = useWindowDimensions().width >= SIDE_BY_SIDE[props.wide ? 'wide' : 'plain'];
  const [{ id, q = '' }, setParams] = useUrlParams<'id' | 'q'>();
  // The URL follows a moment later, which would move the caret.
  const [search, setSearch] = useState(q);
  const whole = useList(resource, buildingId ? { buildingId } : {}, { enabled: !paged });
  const pages = usePages(resource, search, paged, props.filter);
  const query = paged ? pages : whole;
  const prefix = useDraftKey(`${resource}/${buildingId ?? ''}/`);
  const draftKey = prefix + id;
  const { leave, question } = useDiscardQuestion(draftKey);

  // Coming back to the page reopens what was left unsaved on it.
  const resume = useEffectEvent((under: string) => {
    const [left] = draftsUnder(under);
    if (left && !id) setParams({ id: left });
  });
  useEffect(() => resume(prefix), [prefix]);

  const open = (next: string | null) => {
    if (next !== id) leave(() => setParams({ id: next }));
  };
  const find = (text: string) => {
    setSearch(text);
    setParams({ q: text });
  };
  const editorOf = (record: Resources[R] | null) =>
    editor({
      resource,
      record,
      place: beside ? 'beside' : 'over',
      draftKey,
      draftKeyOf: (savedId) => prefix + savedId,
      onSaved: (saved) => setParams({ id: saved.id }),
      onRemoved: () => setParams({ id: null }),
      onClose: () => open(null),
    });

  const add = { label: words('add'), icon: 'plus', onPress: () => open(NEW) } as const;
  const empty = query.data?.length === 0 && !search && !query.isPlaceholderData;
  const narrow = compact || Boolean(id);

  const loadMore = () => {
    if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
  };

  const list = (all: Resources[R][]) => {
    if (empty)
      return (
        <EmptyState icon={icon} title={words('emptyTitle')} message={words('emptyMessage')} action={add} />
      );
    const items = paged ? all : searchItems(all, columns, search);
    if (items.length === 0 && search) {
      const clear = { label: t('clearSearch'), onPress: () => find('') };
      return (
        <EmptyState
          icon="search"
          title={t('noMatchTitle', { search })}
          message={t('noMatchMessage')}
          action={clear}
        />
      );
    }
    return (
      <RecordTable
        label={words('title')}
        items={items}
        columns={columns}
        order={paged ? undefined : (props.order ?? columns[0]?.key)}
        selectedId={id}
        onOpen={open}
        onEndReached={loadMore}
      />
    );
  };

  return (
    <Row align="stretch" gap="xl" style={styles.fill}>
      {/* Hidden and not unmounted, so that it keeps its place. */}
      <Stack gap="md" style={!id ? styles.fill : beside && !empty ? styles.side : styles.covered}>
        {above}
        {!empty && (
          <Row gap="sm" justify="between">
            <View style={styles.search}>
              <TextField
                kind="search"
                label={words('search')}
                placeholder={narrow ? t('search') : words('search')}
                hideLabel
                value={search}
                onChange={find}
              />
            </View>
            <Button
              {...add}
              {...(narrow && { label: t('add'), spokenLabel: add.label, small: true })}
              variant={id ? 'secondary' : 'primary'}
            />
          </Row>
        )}
        <Loaded query={query}>{list}</Loaded>
      </Stack>
      {id && (
        <View key={draftKey} style={styles.fill}>
          {id === NEW ? (
            editorOf(null)
          ) : (
            <OpenedRecord
              resource={resource}
              id={id}
              listed={query.data?.find((item) => item.id === id)}
              onClose={() => open(null)}
            >
              {editorOf}
            </OpenedRecord>
          )}
        </View>
      )}
      {question}
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  covered: { display: 'none' },
  side: { width: 272 },
  search: { flex: 1, maxWidth: 360 },
}));
