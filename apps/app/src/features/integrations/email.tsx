import { type Integrations, smtpInput } from '@visitor-sign/core/integrations';
import { Loaded } from '@/features/console';
import { Columns, type DraftForm, EditorPane, Section } from '@/features/editor';
import { Button, Notice, Row, Text } from '@/ui';
import { FormNumberField, FormSegmented, FormTextField } from '@/ui/form';
import { TestSection } from './channel-test';
import { RemoveButton } from './dialogs';
import { t } from './email-strings';
import { type EmailValues, emailValuesOf, PRESETS } from './email-values';
import { useIntegrations } from './queries';
import type { IntegrationSection, PaneProps } from './section';
import { shared } from './strings';
import { useChannelForm } from './use-channel-form';

const optionsOf = (values: readonly ('starttls' | 'tls' | 'none' | 'password' | 'oauth2')[]) =>
  values.map((value) => ({ value, label: t(value) }));

function Login({ draft, smtp }: { draft: DraftForm<EmailValues>; smtp: Integrations['smtp'] }) {
  const { control } = draft.form;
  const { login } = draft.values;
  const secret = (stored: boolean | undefined, hint?: string) =>
    ({ control, kind: 'newPassword', hint: stored ? shared('secretKept') : hint }) as const;
  const user = (
    <FormTextField control={control} name="user" kind="url" label={t('user')} hint={t('userHint')} optional />
  );
  return (
    <Section title={t('login')}>
      <FormSegmented
        control={control}
        name="login"
        label={t('method')}
        hideLabel
        options={optionsOf(['password', 'oauth2', 'none'])}
      />
      {login === 'password' && (
        <Columns>
          {user}
          <FormTextField {...secret(smtp?.hasPassword)} name="password" label={t('password')} />
        </Columns>
      )}
      {login === 'oauth2' && (
        <>
          <FormTextField
            control={control}
            name="tokenUrl"
            kind="url"
            label={t('tokenUrl')}
            hint={t('tokenUrlHint')}
          />
          <Columns>
            <FormTextField control={control} name="clientId" kind="url" label={t('clientId')} />
            <FormTextField {...secret(smtp?.hasClientSecret)} name="clientSecret" label={t('clientSecret')} />
          </Columns>
          <FormTextField control={control} name="scope" kind="url" label={t('scope')} optional />
          <Columns>
            {user}
            <FormTextField
              {...secret(smtp?.hasRefreshToken, t('refreshTokenHint'))}
              name="refreshToken"
              label={t('refreshToken')}
              optional
            />
          </Columns>
        </>
      )}
    </Section>
  );
}

function EmailEditor({ header, stored }: Pick<PaneProps, 'header'> & { stored: Integrations }) {
  const { draft, remove } = useChannelForm('smtp', { schema: smtpInput, stored, valuesOf: emailValuesOf });
  const { control, reset } = draft.form;
  const removal = stored.smtp && (
    <RemoveButton title={t('remove')} message={t('removeMessage')} remove={remove} />
  );
  return (
    <EditorPane draft={draft} label={t('title')} header={header} canSave={draft.dirty} secondary={removal}>
      {!stored.smtp && (
        <>
          <Notice
            tone={stored.hasServerSmtp ? 'info' : 'caution'}
            message={t(stored.hasServerSmtp ? 'viaServer' : 'viaOutbox')}
          />
          <Row gap="sm" wrap>
            <Text tone="muted">{t('fillFor')}</Text>
            {(['microsoft', 'google'] as const).map((name) => (
              <Button
                key={name}
                variant="secondary"
                small
                label={t(name)}
                onPress={() => reset({ ...draft.values, ...PRESETS[name] })}
              />
            ))}
          </Row>
        </>
      )}
      <Columns>
        <FormTextField
          control={control}
          name="host"
          kind="url"
          label={t('host')}
          placeholder={t('hostExample')}
        />
        <FormNumberField control={control} name="port" label={t('port')} />
      </Columns>
      <Columns>
        <FormTextField
          control={control}
          name="from"
          kind="email"
          autofill={false}
          label={t('from')}
          hint={t('fromHint')}
        />
        <FormSegmented
          control={control}
          name="security"
          label={t('security')}
          options={optionsOf(['starttls', 'tls', 'none'])}
        />
      </Columns>
      <Login draft={draft} smtp={stored.smtp} />
      <TestSection channel="email" unsaved={draft.dirty} />
    </EditorPane>
  );
}

export const emailSection: IntegrationSection = {
  id: 'email',
  title: t('title'),
  useSummary() {
    const { data } = useIntegrations();
    if (!data) return null;
    if (data.smtp) return { tone: 'good', label: shared('on') };
    return data.hasServerSmtp
      ? { tone: 'good', label: t('server') }
      : { tone: 'caution', label: shared('off') };
  },
  Pane: ({ header }) => (
    <Loaded query={useIntegrations()}>{(stored) => <EmailEditor header={header} stored={stored} />}</Loaded>
  ),
};
