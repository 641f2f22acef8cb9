import { buildingInput } from '@visitor-sign/core/buildings';
import { tidyTime } from '@visitor-sign/core/time';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Columns, NameField, RecordEditor, Section, type Slot, useRecordForm } from '@/features/editor';
import { EmergencySection } from '@/features/emergency';
import { useStrings } from '@/i18n';
import { FormSwitch, FormTextField } from '@/ui/form';
import { EntryPoints } from './entry-points';
import { OpeningHours } from './opening-hours';
import { CountryPicker, TimeZonePicker } from './place-pickers';
import { countryOfZone, deviceCountry, deviceTimeZone } from './places';
import { GapNotice } from './readiness';
import { strings } from './strings';

type BuildingValues = z.input<typeof buildingInput>;

/** Takes a time as it is typed, such as `930`, without waiting for its input to be left. */
const schema = z
  .custom<BuildingValues>()
  .transform(
    (values): BuildingValues => ({
      ...values,
      openingHours: values.openingHours?.map(({ day, from, to }) => ({
        day,
        from: tidyTime(from),
        to: tidyTime(to),
      })),
    }),
  )
  .pipe(buildingInput);

export function BuildingEditor({ slot }: { slot: Slot<'buildings'> }) {
  const t = useStrings(strings);
  const editor = useRecordForm(slot, {
    schema,
    blank: {
      name: '',
      timezone: deviceTimeZone(),
      country: deviceCountry(),
      employeePin: false,
      emergencyTemplates: [],
      phoneSignIn: true,
      voiceSignIn: true,
      openingHours: buildingInput.shape.openingHours.parse(undefined),
    },
    valuesOf: (building) => building,
    nameOf: (building) => building.name,
  });
  const { control, formState } = editor.form;
  const { errors } = formState;
  const zone = useController({ control, name: 'timezone' }).field;
  const country = useController({ control, name: 'country' }).field;
  const hours = useController({ control, name: 'openingHours' }).field;

  const chooseZone = (next: string) => {
    // The country follows the zone until someone picks another.
    if (!country.value || country.value === countryOfZone(zone.value)) country.onChange(countryOfZone(next));
    zone.onChange(next);
  };

  return (
    <RecordEditor editor={editor} newTitle={t('newTitle')} removal={{ message: t('removal') }}>
      {slot.record && <GapNotice buildingId={slot.record.id} />}
      <NameField editor={editor} name="name" label={t('name')} />
      <Columns>
        <TimeZonePicker
          label={t('timeZone')}
          hint={t('timeZoneHint')}
          error={errors.timezone?.message}
          value={zone.value}
          onChange={chooseZone}
        />
        <CountryPicker
          label={t('country')}
          hint={t('countryHint')}
          error={errors.country?.message}
          value={country.value}
          onChange={country.onChange}
        />
      </Columns>
      <FormTextField
        control={control}
        name="receptionPhone"
        kind="phone"
        autofill={false}
        label={t('receptionPhone')}
        hint={t('receptionPhoneHint')}
        optional
      />
      <FormSwitch control={control} name="employeePin" label={t('employeePin')} hint={t('employeePinHint')} />
      <FormSwitch control={control} name="phoneSignIn" label={t('phoneSignIn')} hint={t('phoneSignInHint')} />
      <FormSwitch control={control} name="voiceSignIn" label={t('voiceSignIn')} hint={t('voiceSignInHint')} />
      {slot.record ? (
        <EntryPoints buildingId={slot.record.id} />
      ) : (
        <Section title={t('entryPoints')} hint={t('entryPointsLater')} />
      )}
      <EmergencySection control={control} />
      <Section title={t('hours')} hint={t('hoursHint')}>
        <OpeningHours
          value={hours.value ?? []}
          onChange={hours.onChange}
          errorAt={(index, end) => errors.openingHours?.[index]?.[end]?.message}
        />
      </Section>
    </RecordEditor>
  );
}
