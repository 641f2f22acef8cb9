import { zodResolver } from '@hookform/resolvers/zod';
import { buildingInput, entryPointInput } from '@visitor-sign/core/buildings';
import { userInput } from '@visitor-sign/core/users';
import { visitorTypeInput } from '@visitor-sign/core/visitor-types';
import { Controller, useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  CountryPicker,
  countryOfZone,
  deviceCountry,
  deviceTimeZone,
  TimeZonePicker,
} from '@/features/buildings';
import { useSave } from '@/features/console';
import { translator } from '@/i18n';
import { Button } from '@/ui';
import { FormSwitch, FormTextField } from '@/ui/form';
import { StepForm } from './step-form';
import { strings } from './strings';

const t = translator(strings, 'en');

export function BuildingStep() {
  const { mutateAsync } = useSave('buildings');
  const form = useForm({
    resolver: zodResolver(buildingInput),
    defaultValues: { name: t('buildingDefault'), timezone: deviceTimeZone(), country: deviceCountry() },
  });
  const pickZone = (zone: string) => {
    form.setValue('timezone', zone);
    if (!form.getFieldState('country').isDirty)
      form.setValue('country', countryOfZone(zone) ?? form.getValues('country'));
  };
  return (
    <StepForm form={form} save={(body) => mutateAsync({ body })}>
      {(input) => (
        <>
          <FormTextField {...input} name="name" label={t('buildingName')} autoFocus />
          <Controller
            control={form.control}
            name="timezone"
            render={({ field, fieldState }) => (
              <TimeZonePicker
                label={t('timeZone')}
                value={field.value}
                onChange={pickZone}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={form.control}
            name="country"
            render={({ field, fieldState }) => (
              <CountryPicker
                label={t('country')}
                hint={t('countryHint')}
                value={field.value ?? null}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
      )}
    </StepForm>
  );
}

export function EntryPointStep({ buildingId }: { buildingId: string }) {
  const { mutateAsync } = useSave('entry-points');
  const form = useForm({
    resolver: zodResolver(entryPointInput),
    defaultValues: { buildingId, name: t('entryPointDefault') },
  });
  return (
    <StepForm form={form} save={(body) => mutateAsync({ body })}>
      {(input) => <FormTextField {...input} name="name" label={t('entryPointName')} autoFocus />}
    </StepForm>
  );
}

const firstType = visitorTypeInput
  .pick({ name: true })
  .extend({ needsHost: z.boolean(), photo: z.boolean() });

export function VisitorTypeStep({ buildingId }: { buildingId: string }) {
  const { mutateAsync } = useSave('visitor-types');
  const form = useForm({
    resolver: zodResolver(firstType),
    defaultValues: { name: t('visitorTypeDefault'), needsHost: true, photo: false },
  });
  return (
    <StepForm
      form={form}
      save={({ needsHost, ...type }) =>
        mutateAsync({ body: { ...type, buildingId, host: needsHost ? 'required' : 'optional' } })
      }
    >
      {(input) => (
        <>
          <FormTextField {...input} name="name" label={t('visitorTypeName')} autoFocus />
          <FormSwitch control={form.control} name="needsHost" label={t('hostRequired')} />
          <FormSwitch control={form.control} name="photo" label={t('takePhoto')} />
        </>
      )}
    </StepForm>
  );
}

const firstHost = userInput
  .pick({ name: true, email: true, phone: true })
  .refine(({ email, phone }) => email || phone, { path: ['email'], error: t('hostNeedsContact') });

export function HostStep({ onSkip }: { onSkip(): void }) {
  const { mutateAsync } = useSave('users');
  const form = useForm({
    resolver: zodResolver(firstHost),
    defaultValues: { name: '', email: '', phone: '' },
  });
  return (
    <>
      <StepForm form={form} save={(body) => mutateAsync({ body })}>
        {(input) => (
          <>
            <FormTextField
              {...input}
              name="name"
              kind="name"
              autofill={false}
              label={t('hostName')}
              autoFocus
            />
            <FormTextField {...input} name="email" kind="email" autofill={false} label={t('hostEmail')} />
            <FormTextField
              {...input}
              name="phone"
              kind="phone"
              autofill={false}
              label={t('hostPhone')}
              hint={t('hostPhoneHint')}
            />
          </>
        )}
      </StepForm>
      <Button variant="secondary" label={t('skipHost')} onPress={onSkip} />
    </>
  );
}
