import { Image, type StyleProp, View, type ViewStyle } from 'react-native';
import { useStrings } from '@/i18n';
import { makeStyles, paper } from '@/ui';
import { safetyStrings } from './strings';

export function ExitDiagram({ uri, style }: { uri: string; style?: StyleProp<ViewStyle> }) {
  const t = useStrings(safetyStrings);
  const styles = useStyles();
  return (
    <View style={[styles.sheet, style ?? styles.inColumn]}>
      <Image
        source={{ uri }}
        accessible
        aria-label={t('diagram')}
        resizeMode="contain"
        style={styles.picture}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  sheet: { padding: space.sm, borderRadius: radius, backgroundColor: paper.ground },
  inColumn: { width: '100%', aspectRatio: 4 / 3 },
  picture: { flex: 1 },
}));
