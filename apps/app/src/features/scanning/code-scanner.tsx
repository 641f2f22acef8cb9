import { useState } from 'react';
import { useStrings } from '@/i18n';
import { type CameraState, QrScanner } from '@/platform/scanner';
import { makeStyles, Notice, Stack, Text } from '@/ui';
import { strings } from './strings';

type CodeScannerProps = {
  onCode: (code: string) => void;
  /** What was wrong with the last code. The camera keeps reading. */
  error?: string;
  facing?: 'front' | 'back';
};

const useStyles = makeStyles(({ colors, column, radius, space }) => ({
  frame: {
    alignSelf: 'center',
    width: column * 0.8,
    maxWidth: '100%',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.brass,
    borderRadius: radius,
  },
  view: { width: '100%', aspectRatio: 4 / 3, backgroundColor: colors.sunken },
}));

export function CodeScanner({ error, ...scanner }: CodeScannerProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [state, setState] = useState<CameraState>('starting');
  if (state === 'denied' || state === 'unavailable')
    return <Notice tone="caution" icon="camera" message={t(state)} />;
  return (
    <Stack gap="lg">
      <Stack style={styles.frame}>
        <QrScanner {...scanner} label={t('camera')} style={styles.view} onState={setState} />
      </Stack>
      {error ? (
        <Notice tone="danger" message={error} />
      ) : (
        <Text tone="muted" align="center">
          {t('hold')}
        </Text>
      )}
    </Stack>
  );
}
