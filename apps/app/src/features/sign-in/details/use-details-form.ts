import { translated } from '@visitor-sign/core/common';
import { checkDraft, type Draft, tidyDraft } from '@visitor-sign/core/flow';
import { answerPath, type Form, type Problem } from '@visitor-sign/core/forms';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLanguage, useStrings } from '@/i18n';
import { strings } from './strings';
import { detailsResolver, inputName, toValues } from './values';

export interface DetailsOptions {
  form: Form;
  country: string | null;
  initial?: Partial<Draft>;
  /** Stand-ins, by path, for details that are known and not shown. Those count as answered. */
  masks?: Record<string, string>;
  /** Hears of every change, and gives the draft that is to stand. */
  onChange?: (draft: Draft) => Draft;
}

const NO_MASKS = {};
const LABELS = {
  'person.name': 'name',
  'person.company': 'company',
  'person.email': 'email',
  'person.phone': 'phone',
} as const;

export type Details = ReturnType<typeof useDetailsForm>;

/** The state behind `DetailsForm`. Mount it anew for another form. */
export function useDetailsForm({ form, country, initial = {}, masks = NO_MASKS, onChange }: DetailsOptions) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const check = (draft: Draft) => checkDraft(form, draft, country, Object.keys(masks));
  const [defaultValues] = useState(() => toValues(form, initial));
  const { control, formState, getValues, setValue, setError, setFocus, subscribe } = useForm<Draft>({
    defaultValues,
    mode: 'onChange',
    resolver: detailsResolver(form, check),
  });
  // A name that is typed and never picked would leave the host untold.
  const [searching, setSearching] = useState(false);
  const read = () => tidyDraft(form, getValues());

  const applying = useRef(false);
  const changed = useEffectEvent(() => {
    if (applying.current) return;
    const draft = read();
    const standing = onChange?.(draft) ?? draft;
    if (standing === draft) return;
    applying.current = true;
    const { person, answers } = toValues(form, standing);
    setValue('person.company', person.company);
    for (const [id, answer] of Object.entries(answers)) setValue(`answers.${id}`, answer);
    applying.current = false;
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: () => changed() }), [subscribe]);

  const describe = ({ path, code }: Problem) => {
    if (path === 'hostUserId') return t('hostMissing');
    const field = form.fields.find(({ id }) => answerPath(id) === path);
    const [, key = 'name'] = Object.entries(LABELS).find(([known]) => known === path) ?? [];
    const label = field ? translated(field, 'label', language) : t(key);
    return t(code === 'required' ? 'missing' : 'checkThis', { label });
  };
  useWatch({ control });
  const [problem] = check(getValues());
  const unpicked = searching && !getValues('host');
  const missing = problem ? describe(problem) : unpicked ? t('hostUnpicked') : null;

  return {
    form,
    masks,
    control,
    setFocus,
    searching,
    setSearching,
    read,
    /** Names the first thing that is in the way. */
    missing,
    valid: missing === null,
    dirty: formState.isDirty,
    /** Puts a server's refusals beside their inputs. */
    showErrors(messages: Record<string, string> = {}) {
      for (const [path, message] of Object.entries(messages)) {
        const name = inputName(form, path);
        if (name) setError(name, { type: 'server', message });
      }
    },
  };
}
