import {
  DIRECTORY_KINDS,
  type Directory,
  LDAP_SECURITIES,
  type LdapInput,
  ldapInput,
  USUAL_FILTERS,
  usualPort,
} from '@visitor-sign/core/directory';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { showError, useAction } from '@/features/console';
import { Columns, EditorPane, Section, useDraftForm, useDraftKey } from '@/features/editor';
import { useSession } from '@/features/session';
import { toast } from '@/platform/toast';
import { Button, Text, useConfirm } from '@/ui';
import { FormNumberField, FormSegmented, FormTextField } from '@/ui/form';
import { useDirectoryCall } from './queries';
import { t } from './strings';
import { SyncSection } from './sync-section';
import { TestSection } from './test-section';

const KINDS = DIRECTORY_KINDS.map((value) => ({ value, label: t(value) }));
const SECURITIES = LDAP_SECURITIES.map((value) => ({ value, label: t(value) }));
const BLANK = {
  kind: 'activeDirectory',
  ldapHost: '',
  port: null,
  security: 'ldaps',
  caCertificate: null,
  bindDn: '',
  baseDn: '',
  filter: null,
} as const;

const valuesOf = ({ settings }: Directory): z.input<typeof ldapInput> => ({
  ...(settings ?? BLANK),
  password: '',
});

function Removal() {
  const confirm = useConfirm();
  const remove = useAction('integrations', (api, accountPath) =>
    api.delete(`${accountPath}/integrations/ldap`),
  );
  const question = {
    title: t('removeTitle'),
    message: t('removeMessage'),
    confirmLabel: t('remove'),
    danger: true,
  };
  const ask = async () => (await confirm(question)) && remove.mutateAsync(undefined);
  return <Button variant="quiet" small label={t('remove')} onPress={() => void ask().catch(showError)} />;
}

export function DirectoryEditor({ header, stored }: { header: ReactNode; stored: Directory }) {
  const save = useDirectoryCall<Directory>('put');
  const draft = useDraftForm({
    draftKey: useDraftKey('integrations/directory'),
    schema: ldapInput,
    stored: valuesOf(stored),
    write: (input: Partial<LdapInput>) =>
      save.mutateAsync({ ...input, password: input.password || undefined }),
    valuesOf,
    onSaved: () => toast(t('saved'), 'done'),
  });
  const { control } = draft.form;
  const { kind = BLANK.kind, security = BLANK.security } = draft.values;
  const locked = !useSession().can('owner') && stored.everyHours !== null;
  const verbatim = { control, kind: 'url', autofill: false } as const;
  return (
    <EditorPane
      draft={draft}
      label={t('title')}
      header={header}
      canSave={draft.dirty && !locked}
      warning={locked ? t('locked') : undefined}
      secondary={stored.settings && !locked && <Removal />}
    >
      <Text tone="muted">{t('intro')}</Text>
      {stored.settings && (
        <>
          <TestSection
            key={JSON.stringify(stored.settings)}
            verifiedAt={stored.ldapVerifiedAt}
            unsaved={draft.dirty}
          />
          <SyncSection stored={stored} unsaved={draft.dirty} />
        </>
      )}
      <Section title={t('connection')}>
        <FormSegmented control={control} name="kind" label={t('kind')} options={KINDS} />
        <Columns>
          <FormTextField {...verbatim} name="ldapHost" label={t('host')} placeholder={t('hostExample')} />
          <FormNumberField
            control={control}
            name="port"
            label={t('port')}
            placeholder={String(usualPort(security))}
            optional
          />
        </Columns>
        <FormSegmented
          control={control}
          name="security"
          label={t('security')}
          options={SECURITIES}
          hint={security === 'none' ? t('unencrypted') : undefined}
        />
        <Columns>
          <FormTextField {...verbatim} name="bindDn" label={t('bindDn')} hint={t('bindDnHint')} />
          <FormTextField
            control={control}
            name="password"
            kind="newPassword"
            label={t('password')}
            hint={stored.settings ? t('passwordKept') : undefined}
          />
        </Columns>
        <FormTextField {...verbatim} name="baseDn" label={t('baseDn')} placeholder={t('baseDnExample')} />
        <FormTextField
          {...verbatim}
          name="filter"
          emptyAs="null"
          label={t('filter')}
          hint={t('filterHint', { filter: USUAL_FILTERS[kind] })}
          optional
        />
        {security !== 'none' && (
          <FormTextField
            control={control}
            name="caCertificate"
            emptyAs="null"
            multiline
            rows={3}
            label={t('ca')}
            hint={t('caHint')}
            optional
          />
        )}
      </Section>
    </EditorPane>
  );
}
