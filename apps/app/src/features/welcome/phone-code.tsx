import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStrings, useStrings } from '@/i18n';
import { makeStyles, QrCode, Row, Stack, Text } from '@/ui';

const SIDE = 168;

const strings = defineStrings({
  en: {
    title: 'Or use your phone',
    hint: 'Point its camera here.',
    code: 'Code for signing in on your phone',
  },
  es: {
    title: 'O use su teléfono',
    hint: 'Apunte la cámara aquí.',
    code: 'Código para registrarse con el teléfono',
  },
  fr: {
    title: 'Ou sur votre téléphone',
    hint: 'Visez ce code avec l’appareil photo.',
    code: 'Code pour s’enregistrer sur son téléphone',
  },
  de: {
    title: 'Oder mit dem Handy',
    hint: 'Richten Sie die Kamera hierauf.',
    code: 'Code zum Anmelden mit dem Handy',
  },
  zh: { title: '或使用手机登记', hint: '请用相机扫描此码。', code: '手机登记二维码' },
  ar: { title: 'أو استخدم هاتفك', hint: 'وجّه الكاميرا إلى هنا.', code: 'رمز تسجيل الدخول من هاتفك' },
});

const useStyles = makeStyles(({ colors, column, space }) => ({
  ways: { flexBasis: column, flexShrink: 1 },
  rule: { alignSelf: 'stretch', width: 1, backgroundColor: colors.hairline },
  column: { width: SIDE + space.xxl },
  code: { width: SIDE, height: SIDE },
}));

/** Keeps its place while the link is not yet known. */
export function PhoneCode({ link }: { link: string | null }) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <>
      <View style={styles.code}>{link ? <QrCode value={link} size={SIDE} label={t('code')} /> : null}</View>
      <Stack gap="xs">
        <Text variant="caps" tone="brass" align="center">
          {t('title')}
        </Text>
        <Text variant="hint" align="center">
          {t('hint')}
        </Text>
      </Stack>
    </>
  );
}

type WithPhoneCodeProps = { code: ReactNode; beside: boolean; children: ReactNode };

export function WithPhoneCode({ code, beside, children }: WithPhoneCodeProps) {
  const styles = useStyles();
  if (!beside)
    return (
      <Stack gap="xl">
        {children}
        {code ? (
          <Row gap="xl" justify="center" wrap>
            {code}
          </Row>
        ) : null}
      </Stack>
    );
  return (
    <Row gap="xxl" justify="center">
      <View style={styles.ways}>{children}</View>
      <View style={styles.rule} />
      <Stack gap="md" align="center" style={styles.column}>
        {code}
      </Stack>
    </Row>
  );
}
