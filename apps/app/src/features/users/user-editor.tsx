import { ROLES } from '@visitor-sign/core/users';
import { UserAlertsSection } from '@/features/alert-preferences';
import { useList } from '@/features/console';
import { Columns, NameField, RecordEditor, Section, type Slot, useRecordForm } from '@/features/editor';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Stack, Text } from '@/ui';
import { FormCheckbox, FormCheckboxGroup, FormRadioGroup, FormTextField } from '@/ui/form';
import { strings } from './strings';
import { UserLogin } from './user-login';
import { UserPassSection } from './user-pass';
import { blankUser, userSchema, valuesOfUser } from './user-values';

export function UserEditor({ slot }: { slot: Slot<'users'> }) {
  const t = useStrings(strings);
  const buildings = useList('buildings').data ?? [];
  const editor = useRecordForm(slot, {
    schema: userSchema,
    blank: blankUser,
    valuesOf: valuesOfUser,
    nameOf: (user) => user.name,
  });
  const { values } = editor;
  const { control } = editor.form;
  const user = slot.record;
  const own = useSession().me.user.id === user?.id;
  const limitable = values.role !== 'owner' && (buildings.length > 1 || Boolean(user?.buildingIds.length));

  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      removal={{ action: t('deactivate'), message: t('removal'), done: t('deactivated') }}
    >
      <Columns>
        <NameField editor={editor} name="name" kind="name" autofill={false} label={t('name')} />
        <FormTextField
          control={control}
          name="department"
          label={t('department')}
          hint={t('departmentHint')}
          optional
        />
      </Columns>
      <Columns>
        <FormTextField
          control={control}
          name="email"
          kind="email"
          autofill={false}
          label={t('email')}
          hint={t('emailHint')}
          optional
        />
        <FormTextField
          control={control}
          name="phone"
          kind="phone"
          autofill={false}
          label={t('phone')}
          hint={t('phoneHint')}
          optional
        />
      </Columns>
      <Section title={t('access')}>
        <FormRadioGroup
          control={control}
          name="role"
          label={t('role')}
          options={ROLES.map((value) => ({ value, label: t(value), detail: t(`${value}Detail`) }))}
        />
        {limitable && (
          <FormCheckboxGroup
            control={control}
            name="buildingIds"
            label={t('buildings')}
            hint={t('buildingsHint')}
            options={buildings.map((building) => ({ value: building.id, label: building.name }))}
          />
        )}
      </Section>
      <Section title={t('signingIn')}>
        {user && !own ? (
          <UserLogin user={user} />
        ) : (
          <Text tone="muted">{t(own ? 'ownLogin' : 'inviteLater')}</Text>
        )}
        <Columns>
          <Stack gap="xs">
            <FormTextField
              control={control}
              name="password"
              kind="newPassword"
              label={t(user?.hasPassword ? 'newPassword' : 'password')}
              hint={t(user?.hasPassword ? 'passwordKept' : 'passwordHint')}
              optional
              disabled={own || values.removePassword}
            />
            {user?.hasPassword && !own && (
              <FormCheckbox control={control} name="removePassword" label={t('removePassword')} />
            )}
          </Stack>
          <Stack gap="xs">
            <FormTextField
              control={control}
              name="pin"
              kind="pin"
              label={t(user?.hasPin ? 'newPin' : 'pin')}
              hint={t(user?.hasPin ? 'passwordKept' : 'pinHint')}
              optional
              disabled={values.removePin}
            />
            {user?.hasPin && <FormCheckbox control={control} name="removePin" label={t('removePin')} />}
          </Stack>
        </Columns>
      </Section>
      {user && <UserAlertsSection userId={user.id} />}
      {user && <UserPassSection user={user} />}
    </RecordEditor>
  );
}
