import { Redirect, router } from 'expo-router';
import { useStrings } from '@/i18n';
import { kioskMode } from '@/platform/kiosk-mode';
import { ChoiceRow, Divider, Heading, Icon, Ornament, Screen, Stack, Text, ThemeProvider } from '@/ui';
import { strings } from './strings';

export function StartScreen() {
  const t = useStrings(strings);
  if (kioskMode.isOn()) return <Redirect href="/kiosk" />;
  return (
    <ThemeProvider density="visitor">
      <Screen tone="field" centered>
        <Heading variant="greeting" align="center">
          {t('product')}
        </Heading>
        <Ornament />
        <Text tone="muted" align="center">
          {t('question')}
        </Text>
        <Stack>
          <Divider />
          <ChoiceRow
            prominent
            label={t('kiosk')}
            detail={t('kioskDetail')}
            leading={<Icon name="tablet" tone="brass" />}
            onPress={() => router.replace('/kiosk')}
          />
          <ChoiceRow
            prominent
            label={t('console')}
            detail={t('consoleDetail')}
            leading={<Icon name="desk" tone="brass" />}
            onPress={() => router.push('/admin')}
          />
        </Stack>
      </Screen>
    </ThemeProvider>
  );
}
