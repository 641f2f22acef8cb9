import type { KeyboardReason } from '@visitor-sign/core/voice';
import { useStrings } from '@/i18n';
import { Button, Icon, Notice, Row, Text } from '@/ui';
import { languageStrings, strings } from './strings';

/** What is said over a step that is done on the screen. */
export function Caption({ text }: { text: string }) {
  return (
    <Row gap="sm" justify="center">
      <Icon name="message" tone="muted" />
      <Text variant="hint">{text}</Text>
    </Row>
  );
}

export function KeyboardNote({ reason, onSpeak }: { reason: KeyboardReason; onSpeak: () => void }) {
  const t = useStrings(strings);
  const translated = useStrings(languageStrings);
  if (reason === 'language') return <Notice icon="globe" message={translated('language')} />;
  if (reason !== 'chosen')
    return <Notice icon="mic" message={t(reason)} action={{ label: t('tryVoice'), onPress: onSpeak }} />;
  return (
    <Row justify="center">
      <Button variant="quiet" small icon="mic" label={t('backToVoice')} onPress={onSpeak} />
    </Row>
  );
}
