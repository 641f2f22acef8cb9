import {
  type buildingInput,
  MAX_EMERGENCY_MESSAGE,
  MAX_EMERGENCY_TEMPLATES,
} from '@visitor-sign/core/buildings';
import { type Control, useController, useFieldArray } from 'react-hook-form';
import type * as z from 'zod';
import { MediaField, Section } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Button, Divider, IconButton, Row, Stack } from '@/ui';
import { FormSwitch, FormTextField } from '@/ui/form';
import { strings } from './strings';

type BuildingControl = Control<z.input<typeof buildingInput>, unknown, object>;

/** The part of a building's editor that prepares it for an emergency. */
export function EmergencySection({ control }: { control: BuildingControl }) {
  const t = useStrings(strings);
  const diagram = useController({ control, name: 'exitDiagramUrl' });
  const templates = useFieldArray({ control, name: 'emergencyTemplates' });
  return (
    <Section title={t('section')} hint={t('sectionHint')}>
      <FormTextField
        control={control}
        name="assemblyPoint"
        label={t('assemblyPoint')}
        hint={t('assemblyHint')}
        optional
      />
      <MediaField
        label={t('diagram')}
        kind="image"
        value={diagram.field.value}
        onChange={diagram.field.onChange}
        error={diagram.fieldState.error?.message}
      />
      {templates.fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Stack key={id} gap="md">
            <Divider />
            <Row gap="sm" align="end">
              <Stack grow>
                <FormTextField
                  control={control}
                  name={`emergencyTemplates.${index}.name`}
                  label={t('templateName', { number })}
                  required
                />
              </Stack>
              <IconButton
                icon="trash"
                label={t('removeTemplate', { number })}
                onPress={() => templates.remove(index)}
              />
            </Row>
            <FormTextField
              control={control}
              name={`emergencyTemplates.${index}.message`}
              label={t('templateMessage', { number })}
              multiline
              maxLength={MAX_EMERGENCY_MESSAGE}
              required
            />
            <FormSwitch
              control={control}
              name={`emergencyTemplates.${index}.evacuate`}
              label={t('evacuate')}
            />
          </Stack>
        );
      })}
      {templates.fields.length < MAX_EMERGENCY_TEMPLATES && (
        <Row>
          <Button
            variant="secondary"
            small
            icon="plus"
            label={t('addTemplate')}
            onPress={() => templates.append({ name: '', message: '', evacuate: true })}
          />
        </Row>
      )}
    </Section>
  );
}
