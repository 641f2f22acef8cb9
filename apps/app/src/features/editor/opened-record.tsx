import { type ReactNode, useState } from 'react';
import { ApiError } from '@/api';
import { Loaded, type Resources, useOne } from '@/features/console';
import { useStrings } from '@/i18n';
import { EmptyState } from '@/ui';
import type { Editable } from './slot';
import { strings } from './strings';

interface OpenedRecordProps<R extends Editable> {
  resource: R;
  id: string;
  /** The record, if the list holds it. A link or a search may name one that it does not. */
  listed: Resources[R] | undefined;
  onClose(): void;
  children(record: Resources[R]): ReactNode;
}

export function OpenedRecord<R extends Editable>({
  resource,
  id,
  listed,
  onClose,
  children,
}: OpenedRecordProps<R>) {
  const t = useStrings(strings);
  const fetched = useOne(resource, listed ? null : id);
  const found = listed ?? fetched.data;
  // An open editor stays, with what was typed in it, when its record leaves the list.
  const [record, setRecord] = useState(found);
  if (found && found !== record) setRecord(found);
  if (record) return children(record);
  if (fetched.error instanceof ApiError && fetched.error.status === 404) {
    const action = { label: t('back'), onPress: onClose };
    return <EmptyState icon="search" title={t('goneTitle')} message={t('goneMessage')} action={action} />;
  }
  return <Loaded query={fetched}>{() => null}</Loaded>;
}
