import type { SafetyAnswer, SafetyNotice } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import type { Client } from '@/api';
import { useStrings } from '@/i18n';
import { keepFocusInside } from '@/platform/focus-keeper';
import { Button, Heading, Icon, Notice, Stack, Text, useTheme } from '@/ui';
import { AlarmField } from './alarm-field';
import { ExitDiagram } from './exit-diagram';
import { safetyStrings } from './strings';

type SafetyPanelProps = { notice: SafetyNotice; api: Client; level: 1 | 2 };

const marksOf = ({ code, marks }: SafetyNotice) => [code, ...marks].join();

function Panel({ notice: given, api, level }: SafetyPanelProps) {
  const t = useStrings(safetyStrings);
  const { colors, radius } = useTheme();
  const [answered, setAnswered] = useState<{ outdates: string[]; now: SafetyNotice }>();
  const [sending, setSending] = useState<SafetyAnswer['state']>();
  const [failed, setFailed] = useState(false);
  // A notice that was asked for before the answer may arrive after it.
  const notice = answered?.outdates.includes(marksOf(given))
    ? { ...given, state: answered.now.state, marks: answered.now.marks }
    : given;
  const { state, assemblyPoint, exitDiagramUrl } = notice;
  const safe = state === 'safe' || state === 'left';

  async function answer(said: SafetyAnswer['state']) {
    setSending(said);
    const body = { state: said, replaces: notice.marks };
    const now = await api.post<SafetyNotice>(`/safety/${notice.code}`, body).catch(() => null);
    if (now) setAnswered({ outdates: [...(answered?.outdates ?? []), marksOf(notice)], now });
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
      {/* Each answer takes its own button's place, so that “I’m safe” never moves under a finger that asks for help. */}
      <Stack gap="sm" ref={keepFocusInside}>
        {state === 'missing' && notice.name !== '' && (
          <Text align="center">{t('answerFor', { name: notice.name })}</Text>
        )}
        {safe ? (
          <Notice tone="good" message={t('markedSafe')} />
        ) : (
          <Button
            icon="check"
            label={t('safe')}
            busy={sending === 'safe'}
            onPress={() => void answer('safe')}
          />
        )}
        {state === 'needsHelp' ? (
          <Notice tone="caution" message={t('markedHelp')} />
        ) : (
          <Button
            variant="secondary"
            label={t('help')}
            busy={sending === 'needsHelp'}
            onPress={() => void answer('needsHelp')}
          />
        )}
        {failed && <Notice tone="danger" message={t('notSent')} />}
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
