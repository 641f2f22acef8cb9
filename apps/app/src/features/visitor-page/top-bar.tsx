import { useState } from 'react';
import { View } from 'react-native';
import { defineStrings, type Language, languageNames, languages, useLanguage, useStrings } from '@/i18n';
import { Button, ChoiceRow, Dialog, makeStyles, Row, Stack, Text, useSafePadding } from '@/ui';

const strings = defineStrings({
  en: { language: 'Language' },
  es: { language: 'Idioma' },
  fr: { language: 'Langue' },
  de: { language: 'Sprache' },
  zh: { language: '语言' },
  ar: { language: 'اللغة' },
});

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { backgroundColor: colors.ground },
  row: { paddingStart: space.lg },
}));

type TopBarProps = { accountName: string; place?: string; onLanguage: (language: Language) => void };

export function TopBar({ accountName, place, onLanguage }: TopBarProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { language: current } = useLanguage();
  const [picking, setPicking] = useState(false);
  return (
    <View role="banner" style={[styles.bar, useSafePadding(), { paddingBottom: 0 }]}>
      <Row gap="sm" style={styles.row}>
        <Stack grow>
          <Text variant="caps" tone="brass" lines={1}>
            {accountName}
          </Text>
          {place ? (
            <Text variant="hint" lines={1}>
              {place}
            </Text>
          ) : null}
        </Stack>
        <Button
          variant="quiet"
          small
          icon="globe"
          label={languageNames[current]}
          spokenLabel={`${languageNames[current]} (${t('language')})`}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && (
        <Dialog open title={t('language')} onClose={() => setPicking(false)}>
          <Stack>
            {languages.map((language) => (
              <ChoiceRow
                key={language}
                label={languageNames[language]}
                selected={language === current}
                onPress={() => {
                  setPicking(false);
                  onLanguage(language);
                }}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </View>
  );
}
