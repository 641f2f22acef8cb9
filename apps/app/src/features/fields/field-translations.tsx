import { type Control, useController } from 'react-hook-form';
import { Translations, translatable } from '@/features/editor';
import { useStrings } from '@/i18n';
import { type FieldValues, type OptionValues, offeredOptions } from './field-values';
import { strings } from './strings';

interface FieldTranslationsProps {
  control: Control<FieldValues, unknown, object>;
  values: FieldValues;
  onOptions(options: OptionValues[]): void;
}

export function FieldTranslations({ control, values, onOptions }: FieldTranslationsProps) {
  const t = useStrings(strings);
  const translations = useController({ control, name: 'translations' }).field;
  const ofOption = (option: OptionValues, index: number) => {
    const which = { number: index + 1 };
    const kept = {
      value: option.translations,
      onChange: (next: OptionValues['translations']) =>
        onOptions(values.options.map((each, at) => (at === index ? { ...each, translations: next } : each))),
    };
    const text = translatable(kept, 'text', {
      label: t('option', which),
      original: option.text,
      maxLength: 200,
    });
    if (option.action === 'allow' || !option.ruleMessage) return [text];
    return [
      text,
      translatable(kept, 'message', {
        label: t('message', which),
        original: option.ruleMessage,
        maxLength: 500,
      }),
    ];
  };
  const label = translatable(translations, 'label', {
    label: t('label'),
    original: values.label,
    maxLength: 300,
  });
  return <Translations texts={[label, ...offeredOptions(values).flatMap(ofOption)]} />;
}
