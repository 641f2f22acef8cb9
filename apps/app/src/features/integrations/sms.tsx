import { type Integrations, twilioInput } from '@visitor-sign/core/integrations';
import type * as z from 'zod';
import { Copyable, Loaded } from '@/features/console';
import { Columns, EditorPane, Section } from '@/features/editor';
import { defineEnglish, translator } from '@/i18n';
import { Notice, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { TestSection } from './channel-test';
import { RemoveButton } from './dialogs';
import { useIntegrations } from './queries';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';
import { useChannelForm } from './use-channel-form';

const strings = defineEnglish({
  title: 'SMS',
  twilio: 'Twilio',
  outbox: 'Outbox folder',
  viaOutbox:
    'Texts are saved in outbox/sms in the data folder, where Gammu can send them through a modem. Fill this in only to use Twilio.',
  viaTwilio: 'Texts go out through Twilio.',
  accountSid: 'Twilio Account SID',
  authToken: 'Auth token',
  from: 'Sender',
  fromHint: 'Your Twilio number with its country code, or a Messaging Service SID.',
  replies: 'Replies',
  repliesHint:
    'In Twilio, set this as the number’s webhook for incoming messages. Twilio must be able to reach it.',
  remove: 'Remove Twilio',
  removeMessage: 'Texts are saved in the outbox folder again, and arrive only if a modem collects them.',
});
const t = translator(strings, 'en');

const valuesOf = ({ twilio }: Integrations): z.input<typeof twilioInput> => ({
  accountSid: '',
  from: '',
  ...twilio,
  authToken: '',
});

function SmsEditor({ header, stored }: Pick<PaneProps, 'header'> & { stored: Integrations }) {
  const { draft, remove } = useChannelForm('twilio', { schema: twilioInput, stored, valuesOf });
  const { control } = draft.form;
  const removal = stored.twilio && (
    <RemoveButton title={t('remove')} message={t('removeMessage')} remove={remove} />
  );
  return (
    <EditorPane draft={draft} label={t('title')} header={header} canSave={draft.dirty} secondary={removal}>
      {stored.twilio ? <Text tone="muted">{t('viaTwilio')}</Text> : <Notice message={t('viaOutbox')} />}
      <Columns>
        <FormTextField control={control} name="accountSid" kind="url" label={t('accountSid')} />
        <FormTextField
          control={control}
          name="authToken"
          kind="newPassword"
          label={t('authToken')}
          hint={stored.twilio ? shared('secretKept') : undefined}
        />
      </Columns>
      <FormTextField control={control} name="from" autofill={false} label={t('from')} hint={t('fromHint')} />
      {stored.twilio && (
        <Section title={t('replies')} hint={t('repliesHint')}>
          <Copyable text={stored.twilioInboundUrl} />
        </Section>
      )}
      <TestSection channel="sms" unsaved={draft.dirty} />
    </EditorPane>
  );
}

export const smsSection: IntegrationSection = {
  id: 'sms',
  title: t('title'),
  useSummary() {
    const { data } = useIntegrations();
    if (!data) return null;
    return data.twilio ? { tone: 'good', label: t('twilio') } : { label: t('outbox') };
  },
  Pane: ({ header }) => (
    <Loaded query={useIntegrations()}>{(stored) => <SmsEditor header={header} stored={stored} />}</Loaded>
  ),
};
