import { LANGUAGES } from '@visitor-sign/core/common';
import { type Field, type FieldKind, fieldInput, isChoice } from '@visitor-sign/core/fields';
import * as z from 'zod';
import type { TranslationsOf } from '@/features/editor';

/** An option together with its rule and translations, which so follow it when it is renamed or moved. */
export interface OptionValues {
  text: string;
  action: 'allow' | 'hold' | 'deny';
  ruleMessage: string;
  translations: TranslationsOf<'text' | 'message'>;
}

export interface FieldValues
  extends Pick<Field, 'label' | 'kind' | 'required' | 'askEveryVisit' | 'keepOutOfAlerts' | 'checkOnly'> {
  options: OptionValues[];
  translations: TranslationsOf<'label'>;
}

export const blankOption: OptionValues = { text: '', action: 'allow', ruleMessage: '', translations: {} };

export const blankField: FieldValues = {
  label: '',
  kind: 'text',
  required: false,
  askEveryVisit: false,
  keepOutOfAlerts: false,
  checkOnly: false,
  options: [blankOption, blankOption],
  translations: {},
};

/** Leaves out the languages in which nothing is written. */
function perLanguage<Texts extends Record<string, string | string[] | undefined>>(
  textsIn: (language: (typeof LANGUAGES)[number]) => Texts,
) {
  const all = LANGUAGES.map((language) => [language, textsIn(language)] as const);
  return Object.fromEntries(all.filter(([, texts]) => Object.values(texts).flat().some(Boolean)));
}

export function valuesOfField({ options, rules, translations, ...field }: Field): FieldValues {
  const optionValues = (text: string, index: number): OptionValues => {
    const rule = rules.find(({ option }) => option === text);
    return {
      text,
      action: rule?.action ?? 'allow',
      ruleMessage: rule?.message ?? '',
      translations: perLanguage((language) => ({
        text: translations[language]?.options?.[index],
        message: rule?.translations[language]?.message,
      })),
    };
  };
  return {
    ...field,
    options: options.length > 0 ? options.map(optionValues) : blankField.options,
    translations: perLanguage((language) => ({ label: translations[language]?.label })),
  };
}

type Choices = { kind: FieldKind; options: OptionValues[] };

/** Options stay in the form while a kind without any is tried, but count for nothing. */
export const offeredOptions = ({ kind, options }: Choices): OptionValues[] => (isChoice(kind) ? options : []);

export const canDo = (values: Choices, action: 'hold' | 'deny'): boolean =>
  offeredOptions(values).some((option) => option.action === action);

export const screens = (values: Choices): boolean => canDo(values, 'hold') || canDo(values, 'deny');

/** Check-only comes on with the first denial and goes off with the last. A hold rules it out. */
export function checkOnlyAfter(before: FieldValues, after: Choices): boolean {
  if (canDo(after, 'hold')) return false;
  const deniedOnly = canDo(before, 'deny') && !canDo(before, 'hold');
  return canDo(after, 'deny') === deniedOnly ? before.checkOnly : !deniedOnly;
}

function toInput(values: FieldValues): z.input<typeof fieldInput> {
  const options = [...offeredOptions(values)];
  // Rows left empty at the end were never meant as options.
  while (
    options.length > 1 &&
    options[options.length - 1]?.text.trim() === '' &&
    options[options.length - 1]?.action === 'allow'
  )
    options.pop();
  return {
    ...values,
    options: options.map((option) => option.text),
    rules: options.flatMap(({ text, action, ruleMessage, translations }) =>
      action === 'allow'
        ? []
        : {
            option: text,
            action,
            message: ruleMessage,
            translations: perLanguage((language) => ({ message: translations[language]?.message })),
          },
    ),
    translations: perLanguage((language) => ({
      label: values.translations[language]?.label,
      options: options.map((option) => option.translations[language]?.text ?? ''),
    })),
  };
}

export const fieldSchema = z.custom<FieldValues>().transform(toInput).pipe(fieldInput);
