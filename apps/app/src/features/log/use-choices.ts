import { visitChannel, visitKind, visitStatus } from '@visitor-sign/core/visits';
import { line, useList, useOne } from '@/features/console';
import { useStrings } from '@/i18n';
import type { Option } from '@/ui';
import { strings } from './strings';
import type { FilterName, LogView } from './use-log-view';

/** What each filter can be set to, and what it is set to now, in words. */
export function useChoices({ params, buildings }: LogView) {
  const t = useStrings(strings);
  const { buildingId } = params;
  const doors = useList('entry-points', { buildingId }).data ?? [];
  const types = useList('visitor-types', {}).data ?? [];
  const buttons = useList('express-buttons', {}).data ?? [];
  const user = useOne('users', params.hostUserId ?? null);

  // Each building has types of its own, and a manager means all that share the name.
  const idsByName = new Map<string, string[]>();
  for (const { id, name } of [...types, ...buttons.map(({ id, label }) => ({ id, name: label }))])
    idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  const buildingOf = (id: string) =>
    !buildingId && buildings.length > 1 && buildings.find((one) => one.id === id)?.name;
  const worded = (
    values: readonly (typeof visitStatus | typeof visitChannel | typeof visitKind)['options'][number][],
  ) => values.map((value) => ({ value, label: t(value) }));

  const options: Record<Exclude<FilterName, 'hostUserId'>, Option<string>[]> = {
    entryPointId: doors.map((door) => ({
      value: door.id,
      label: line(door.name, buildingOf(door.buildingId)),
    })),
    visitorTypeId: [...idsByName].map(([label, ids]) => ({ value: ids.join(), label })),
    status: worded(visitStatus.options),
    channel: worded(visitChannel.options),
    kind: worded(visitKind.options),
    flagged: [
      { value: 'true', label: t('isFlagged') },
      { value: 'false', label: t('notFlagged') },
    ],
    hour: Array.from({ length: 24 }, (_, hour) => ({
      value: `${hour}`,
      label: t('hourRange', { hour: `${hour}`.padStart(2, '0') }),
    })),
  };
  const host = params.hostUserId
    ? { id: params.hostUserId, name: user.data?.name ?? (user.error ? t('unknown') : '…') }
    : null;

  function chosen(name: keyof typeof options): Option<string> | undefined {
    const values = params[name]?.split(',');
    if (!values) return undefined;
    const known = options[name].find(({ value }) => value.split(',').some((id) => values.includes(id)));
    return known ?? { value: values.join(), label: t('unknown') };
  }
  return { options, chosen, host };
}

export type Choices = ReturnType<typeof useChoices>;
