import { View } from 'react-native';
import { ApiError } from '@/api';
import { errorMessage } from '@/features/console';
import { useStrings } from '@/i18n';
import { Button, makeStyles, Notice, Row, Stack, Text } from '@/ui';
import { strings } from './strings';
import type { Download } from './use-download';

/** A download's progress with a way to cancel it, or why it failed. Nothing otherwise. */
export function DownloadStatus({ download: { state, cancel } }: { download: Download }) {
  const t = useStrings(strings);
  const styles = useStyles();
  if (!state) return null;
  const { name } = state;
  if ('error' in state)
    return (
      <Notice
        tone="danger"
        title={t('failed', { name })}
        message={state.error instanceof ApiError ? errorMessage(state.error) : t('cannotSave')}
        action={{ label: t('dismiss'), onPress: cancel }}
      />
    );
  const { percent } = state;
  return (
    <Row gap="md" style={styles.frame}>
      <Stack grow gap="xs">
        <Row gap="md" justify="between">
          <Text lines={1} live>
            {t('preparing', { name })}
          </Text>
          {percent !== null && (
            <Text tabular tone="muted">
              {t('percent', { percent })}
            </Text>
          )}
        </Row>
        <View role="progressbar" aria-label={name} aria-valuenow={percent ?? undefined} style={styles.track}>
          <View style={[styles.done, { width: `${percent ?? 0}%` }]} />
        </View>
      </Stack>
      <Button
        variant="quiet"
        small
        label={t('cancel')}
        spokenLabel={t('cancelName', { name })}
        onPress={cancel}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  frame: {
    paddingStart: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  track: { height: 3, backgroundColor: colors.hairline },
  done: { height: 3, backgroundColor: colors.brand },
}));
