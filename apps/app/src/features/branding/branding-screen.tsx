import { type Branding, isHexColour } from '@visitor-sign/core/branding';
import { useController } from 'react-hook-form';
import { ConsolePage, Loaded, useAccountQuery, useAction } from '@/features/console';
import {
  EditorPane,
  MediaField,
  Section,
  Translations,
  translatable,
  useDraftForm,
  useDraftKey,
} from '@/features/editor';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, useTheme } from '@/ui';
import { FormTextField } from '@/ui/form';
import { ColourField } from './colour-field';
import { adjustedShades, BRAND_SWATCHES, brandingSchema, TEXT_SWATCHES, withTidyColours } from './colours';
import { strings } from './strings';
import { WelcomePreview } from './welcome-preview';

const MOST_LETTERS = 120;

function BrandingEditor({ stored }: { stored: Branding }) {
  const t = useStrings(strings);
  const save = useAction('branding', (api, accountPath, changes: object) =>
    api.patch<Branding>(`${accountPath}/branding`, changes),
  );
  const draft = useDraftForm({
    draftKey: useDraftKey('branding'),
    schema: brandingSchema,
    stored,
    write: (_, changes) => save.mutateAsync(changes),
    valuesOf: (saved) => saved,
    onSaved: () => toast(t('saved'), 'done'),
  });
  const { colors } = useTheme();
  const values = withTidyColours(draft.values);
  const { control, formState } = draft.form;
  const logo = useController({ control, name: 'logoUrl' }).field;
  const background = useController({ control, name: 'backgroundUrl' }).field;
  const primary = useController({ control, name: 'primaryColor' }).field;
  const text = useController({ control, name: 'textColor' }).field;
  const translations = useController({ control, name: 'translations' }).field;
  const shades = adjustedShades(values.primaryColor, values.textColor);
  const greeting = { label: t('welcomeText'), original: values.welcomeText, maxLength: MOST_LETTERS };

  return (
    <EditorPane
      draft={draft}
      label={t('title')}
      canSave={draft.dirty}
      secondary={
        draft.dirty &&
        !draft.restored && <Button variant="quiet" small label={t('undo')} onPress={draft.undo} />
      }
      preview={<WelcomePreview branding={{ ...stored, ...values }} />}
      previewShare={1.5}
    >
      <FormTextField
        control={control}
        name="welcomeText"
        label={t('welcomeText')}
        placeholder={t('welcomeExample')}
        maxLength={MOST_LETTERS}
        onSubmit={draft.submit}
      />
      <Translations texts={[translatable(translations, 'welcomeText', greeting)]} />
      <Section title={t('colours')} level={2}>
        <ColourField
          label={t('primaryColor')}
          swatches={BRAND_SWATCHES}
          value={primary.value}
          onChange={primary.onChange}
          error={formState.errors.primaryColor?.message}
          adjustment={shades.primary && t('primaryAdjusted', { shade: shades.primary })}
        />
        <ColourField
          label={t('textColor')}
          swatches={TEXT_SWATCHES}
          value={text.value}
          onChange={text.onChange}
          error={formState.errors.textColor?.message}
          adjustment={shades.text && t('textAdjusted', { shade: shades.text })}
        />
      </Section>
      <Section title={t('pictures')} level={2}>
        <MediaField
          label={t('logo')}
          kind="image"
          hint={t('logoHint')}
          ground={
            values.primaryColor && isHexColour(values.primaryColor) ? values.primaryColor : colors.field
          }
          value={logo.value}
          onChange={logo.onChange}
        />
        <MediaField
          label={t('background')}
          kind="image"
          hint={t('backgroundHint')}
          value={background.value}
          onChange={background.onChange}
        />
      </Section>
    </EditorPane>
  );
}

function StoredBranding() {
  const branding = useAccountQuery<Branding>('branding', 'branding');
  return <Loaded query={branding}>{(stored) => <BrandingEditor stored={stored} />}</Loaded>;
}

export function BrandingScreen() {
  const t = useStrings(strings);
  return (
    <ConsolePage title={t('title')} subtitle={t('subtitle')} least="admin" scroll={false}>
      <StoredBranding />
    </ConsolePage>
  );
}
