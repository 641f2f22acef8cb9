import { useQuery } from '@tanstack/react-query';
import type { ImportProgress } from '@visitor-sign/core/imports';
import { View } from 'react-native';
import { useSession } from '@/features/session';
import { makeStyles, Stack, Text } from '@/ui';
import { figure, t } from './strings';

const ASK_EVERY_MS = 250;

/** To be mounted while an import or a sync is changing this list. */
export function SavingProgress({ resource }: { resource: 'users' | 'watch-entries' }) {
  const styles = useStyles();
  const { api, accountPath } = useSession();
  const { data } = useQuery({
    queryKey: ['import-progress', resource],
    async queryFn({ client, queryKey }): Promise<ImportProgress> {
      const now = await api.get<ImportProgress>(`${accountPath}/${resource}/import`);
      // The server forgets a finished import at once, and the bar must not fall back.
      const { total } = client.getQueryData<ImportProgress>(queryKey) ?? now;
      return now.total > 0 ? now : { done: total, total };
    },
    refetchInterval: ASK_EVERY_MS,
    gcTime: 0,
  });
  const percent = data?.total ? Math.round((100 * data.done) / data.total) : 0;
  const label = data?.total
    ? t('saving', { done: figure(data.done), total: figure(data.total) })
    : t('working');
  return (
    <Stack gap="sm" padY="xl">
      <Text tabular>{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  track: { backgroundColor: colors.hairline },
  fill: { height: space.xs, backgroundColor: colors.brand },
}));
