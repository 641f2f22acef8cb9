import { writeCode } from '@visitor-sign/core/visits';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { makeStyles, QrCode, Row, Stack, Text } from '@/ui';
import { useShown } from '../timers';
import { strings } from './strings';

const SIDE = 132;

const useStyles = makeStyles(({ colors, column }) => ({
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: column * 0.75,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  code: { width: SIDE, height: SIDE },
}));

export function SignOutCode({ visitId }: { visitId: string }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const value = useShown() && writeCode({ kind: 'visit', value: visitId });
  return (
    <Row gap="xl" padY="lg" style={styles.row}>
      <View style={styles.code}>{value ? <QrCode value={value} size={SIDE} label={t('code')} /> : null}</View>
      <Stack grow gap="sm">
        <Text variant="caps" tone="brass">
          {t('code')}
        </Text>
        <Text variant="hint">{t('codeHint')}</Text>
      </Stack>
    </Row>
  );
}
