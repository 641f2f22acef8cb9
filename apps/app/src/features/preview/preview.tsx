import type { Branding } from '@visitor-sign/core/branding';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useAccountQuery } from '@/features/console';
import { brandOf } from '@/features/welcome';
import { type Language, LanguageProvider, languageNames, languages, useStrings } from '@/i18n';
import { Heading, makeStyles, Row, Select, Stack, Text, ThemeProvider } from '@/ui';
import { strings } from './strings';

interface PreviewProps {
  hint?: string;
  children(language: Language): ReactNode;
}

/** The heading of a preview, with the choice of language that lets an admin check their translations. */
export function Preview({ hint, children }: PreviewProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [language, setLanguage] = useState<Language>('en');
  return (
    <Stack role="region" aria-label={t('preview')} gap="md" style={styles.preview}>
      <Row justify="between">
        <Heading level={2} variant="caps">
          {t('preview')}
        </Heading>
        <View style={styles.language}>
          <Select
            label={t('language')}
            hideLabel
            options={languages.map((value) => ({ value, label: languageNames[value] }))}
            value={language}
            onChange={setLanguage}
          />
        </View>
      </Row>
      {children(language)}
      {hint ? <Text variant="hint">{hint}</Text> : null}
    </Stack>
  );
}

interface VisitorFrameProps {
  language: Language;
  /** For a whole screen, which has no height of its own. */
  tall?: boolean;
  children: ReactNode;
}

/** Shows visitor screens as on a phone, in the account's colours. */
export function VisitorFrame({ language, tall, children }: VisitorFrameProps) {
  const styles = useStyles();
  const branding = useAccountQuery<Branding>('branding', 'branding').data;
  return (
    <View style={[styles.frame, tall && styles.tall]}>
      <LanguageProvider language={language}>
        <ThemeProvider density="visitor" compact brand={branding && brandOf(branding)}>
          <SafeAreaInsetsContext value={null}>{children}</SafeAreaInsetsContext>
        </ThemeProvider>
      </LanguageProvider>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  preview: { flexGrow: 1 },
  language: { width: 132 },
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
  },
  tall: { flexGrow: 1, height: 480 },
}));
