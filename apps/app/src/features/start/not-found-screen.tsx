import { router } from 'expo-router';
import { useStrings } from '@/i18n';
import { Button, Heading, Ornament, Screen, Stack, Text } from '@/ui';
import { strings } from './strings';

export function NotFoundScreen() {
  const t = useStrings(strings);
  return (
    <Screen centered>
      <Stack gap="lg" align="center">
        <Heading align="center">{t('notFound')}</Heading>
        <Ornament />
        <Text tone="muted" align="center">
          {t('notFoundDetail')}
        </Text>
        <Button label={t('toStart')} onPress={() => router.replace('/')} />
      </Stack>
    </Screen>
  );
}
