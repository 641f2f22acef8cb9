import { type AlertRules, alertRules } from '@visitor-sign/core/alerts';
import type * as z from 'zod';
import { Loaded, useAccountQuery, useAction } from '@/features/console';
import { EditorPane, Section, useDraftForm, useDraftKey } from '@/features/editor';
import { defineEnglish, translator } from '@/i18n';
import { toast } from '@/platform/toast';
import { Text } from '@/ui';
import { FormNumberField, FormSwitch } from '@/ui/form';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';

const strings = defineEnglish({
  title: 'Hosts’ answers',
  summary: 'Within {count} min',
  intro:
    'A host answers an alert with “On my way”, “Five minutes” or “Can’t come”. If they can’t come, or no alert reaches them, their deputy or reception is told at once.',
  minutes: 'Minutes to wait for an answer',
  minutesHint: 'After that, the host’s deputy is told.',
  reception: 'Tell reception if nobody answers',
  receptionHint: 'Turn this on once hosts are used to answering, or reception will hear of every visitor.',
  channels: 'Channels',
  bySms: 'Hosts can answer by text',
  bySmsHint: 'Texts then say “Reply 1, 2 or 3”. Replies must reach this server, by the modem or from Twilio.',
  departures: 'Post departures to Slack and Teams too',
});
const t = translator(strings, 'en');

const useRules = () => useAccountQuery<AlertRules>('alert-rules', 'alert-rules');

function RulesEditor({ header, stored }: Pick<PaneProps, 'header'> & { stored: z.input<typeof alertRules> }) {
  const save = useAction('alert-rules', (api, accountPath, changes: object) =>
    api.patch<AlertRules>(`${accountPath}/alert-rules`, changes),
  );
  const draft = useDraftForm({
    draftKey: useDraftKey('integrations/rules'),
    schema: alertRules,
    stored,
    write: (_, changes) => save.mutateAsync(changes),
    valuesOf: (saved) => saved,
    onSaved: () => toast(shared('saved'), 'done'),
  });
  const { control } = draft.form;
  return (
    <EditorPane draft={draft} label={t('title')} header={header} canSave={draft.dirty}>
      <Text tone="muted">{t('intro')}</Text>
      <FormNumberField
        control={control}
        name="answerWithinMinutes"
        label={t('minutes')}
        hint={t('minutesHint')}
        onSubmit={draft.submit}
      />
      <FormSwitch
        control={control}
        name="tellReceptionIfUnanswered"
        label={t('reception')}
        hint={t('receptionHint')}
      />
      <Section title={t('channels')}>
        <FormSwitch control={control} name="repliesBySms" label={t('bySms')} hint={t('bySmsHint')} />
        <FormSwitch control={control} name="departuresInChat" label={t('departures')} />
      </Section>
    </EditorPane>
  );
}

export const rulesSection: IntegrationSection = {
  id: 'answers',
  title: t('title'),
  useSummary() {
    const { data } = useRules();
    return data ? { label: t('summary', { count: data.answerWithinMinutes }) } : null;
  },
  Pane: ({ header }) => (
    <Loaded query={useRules()}>{(stored) => <RulesEditor header={header} stored={stored} />}</Loaded>
  ),
};
