import type { SafetyAnswer, SafetyNotice } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import type { Client } from '@/api';
import { useStrings } from '@/i18n';
import { Button, Heading, Icon, Notice, Stack, Text, useTheme } from '@/ui';
import { AlarmField } from './alarm-field';
import { ExitDiagram } from './exit-diagram';
import { safetyStrings } from './strings';

type SafetyPanelProps = { notice: SafetyNotice; api: Client; level: 1 | 2 };

function Panel({ notice: given, api, level }: SafetyPanelProps) {
  const t = useStrings(safetyStrings);
  const { colors, radius } = useTheme();
  const [answered, setAnswered] = useState<{ to: SafetyNotice; now: SafetyNotice }>();
  const [sending, setSending] = useState<SafetyAnswer['state']>();
  const [failed, setFailed] = useState(false);
  const notice = answered?.to === given ? answered.now : given;
  const { state, assemblyPoint, exitDiagramUrl } = notice;
  const safe = state === 'safe' || state === 'left';

  async function answer(said: SafetyAnswer['state']) {
    setSending(said);
    const body = { state: said, replaces: notice.marks };
    const now = await api.post<SafetyNotice>(`/safety/${notice.code}`, body).catch(() => null);
    if (now) setAnswered({ to: given, now });
    setFailed(!now);
    setSending(undefined);
  }

  return (
    <Stack
      gap="lg"
      pad={level === 2 ? 'lg' : undefined}
      style={{ backgroundColor: colors.ground, borderRadius: radius }}
    >
      <Stack gap="sm" align="center" role="alert">
        <Icon name="alarm" size={40} />
        <Heading level={level} variant="title" align="center">
          {t(notice.drill ? 'drill' : 'emergency')}
        </Heading>
        <Text align="center">{notice.message}</Text>
        {assemblyPoint && (
          <Text variant="strong" align="center">
            {t('goTo', { place: assemblyPoint })}
          </Text>
        )}
      </Stack>
      {failed && <Notice tone="danger" message={t('notSent')} />}
      {safe && <Notice tone="good" message={t('markedSafe')} />}
      {state === 'needsHelp' && <Notice tone="caution" message={t('markedHelp')} />}
      <Stack gap="sm">
        {state === 'missing' && notice.name !== '' && (
          <Text align="center">{t('answerFor', { name: notice.name })}</Text>
        )}
        {!safe && (
          <Button
            icon="check"
            label={t('safe')}
            busy={sending === 'safe'}
            onPress={() => void answer('safe')}
          />
        )}
        {state !== 'needsHelp' && (
          <Button
            variant="secondary"
            label={t('help')}
            busy={sending === 'needsHelp'}
            onPress={() => void answer('needsHelp')}
          />
        )}
      </Stack>
      {exitDiagramUrl && <ExitDiagram uri={api.url(exitDiagramUrl)} />}
    </Stack>
  );
}

/** The alarm on someone's own phone. Only a tap on one of its buttons marks them. */
export function SafetyPanel(props: SafetyPanelProps) {
  return (
    <AlarmField drill={props.notice.drill}>
      <Panel {...props} />
    </AlarmField>
  );
}
