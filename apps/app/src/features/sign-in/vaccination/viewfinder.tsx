import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStrings } from '@/i18n';
import { type CameraState, QrScanner } from '@/platform/scanner';
import { EmptyState, makeStyles, useTheme } from '@/ui';
import { strings } from '../later/strings';

const useStyles = makeStyles(({ colors, radius, space }) => ({
  frame: {
    alignSelf: 'center',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.brass,
    borderRadius: radius,
  },
  view: { backgroundColor: colors.sunken },
}));

export function Viewfinder(scanner: { facing: 'front' | 'back'; onCode: (code: string) => void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { compact } = useTheme();
  const { height } = useWindowDimensions();
  const [state, setState] = useState<CameraState>('starting');
  if (state === 'denied' || state === 'unavailable')
    return (
      <EmptyState
        icon="camera"
        title={t(state)}
        message={t(`${state}Help`)}
        action={{ label: t('tryAgain'), icon: 'refresh', onPress: () => setState('starting') }}
      />
    );
  const side = Math.min(compact ? 240 : 420, Math.max(160, height - 500));
  const size = { height: side, width: compact ? side : (side * 4) / 3 };
  return (
    <View style={styles.frame}>
      <QrScanner {...scanner} dense label={t('camera')} style={[styles.view, size]} onState={setState} />
    </View>
  );
}
