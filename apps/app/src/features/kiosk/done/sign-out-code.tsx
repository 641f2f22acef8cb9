import { writeCode } from '@visitor-sign/core/visits';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { makeStyles, QrCode, Row, Stack, Text } from '@/ui';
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
  // Encoding takes a slow tablet a few frames, which the rest of Done does not wait for.
  const value = useDeferredValue(writeCode({ kind: 'visit', value: visitId }), '');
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
