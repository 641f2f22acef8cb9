import { translated } from '@visitor-sign/core/common';
import { isChoice, MAX_ANSWER_LENGTH } from '@visitor-sign/core/fields';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { useLanguage, useStrings } from '@/i18n';
import { Box } from '@/platform/elements';
import { makeStyles } from '@/ui';
import type { HostSearch } from '../ports';
import { HostPicker } from './host-picker';
import { ChoiceInput, TypedInput } from './inputs';
import { strings } from './strings';
import type { Details } from './use-details-form';
import { useInput } from './use-input';
import type { DetailName } from './values';

export type DetailsFormProps = {
  details: Details;
  searchHosts: HostSearch;
  /** The input that takes the keyboard at first. */
  focus?: DetailName | undefined;
  /** Only for a visitor's own phone. A shared device must not offer one person's details to the next. */
  autofill?: boolean;
  /** Off for an invited visitor whose name is settled. */
  asksName?: boolean | undefined;
  /** Shown after the last question. */
  children?: ReactNode;
};

const PERSON = [
  { key: 'name', kind: 'name', maxLength: 200 },
  { key: 'company', kind: 'text', maxLength: 200 },
  { key: 'email', kind: 'email', maxLength: 254 },
  { key: 'phone', kind: 'phone', maxLength: 40 },
] as const;

const useStyles = makeStyles(({ space, density, compact }) => {
  const gap = density === 'visitor' && !compact ? space.xl : space.lg;
  return {
    form: { gap },
    pairs: { flexDirection: 'row', flexWrap: 'wrap', gap },
    half: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 240 },
  };
});

type HostInputProps = Pick<Details, 'control' | 'searching' | 'setSearching'> & {
  required: boolean;
  autoFocus: boolean;
  search: HostSearch;
};

// Memoised like the other inputs, since the form redraws once as it opens and at every keystroke.
const HostInput = memo(({ control, searching, setSearching, ...picker }: HostInputProps) => {
  const t = useStrings(strings);
  const { field, error } = useInput(control, 'host');
  return (
    <HostPicker
      {...picker}
      label={t('host')}
      optional={!picker.required}
      inputRef={field.ref}
      value={field.value}
      error={searching ? undefined : error}
      onChange={field.onChange}
      onSearching={setSearching}
    />
  );
});

/** The inputs of a visitor type: who the visitor is, whom they visit, and the admin's own questions. */
export function DetailsForm({
  details,
  searchHosts,
  autofill = false,
  asksName = true,
  children,
  ...props
}: DetailsFormProps) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const styles = useStyles();
  const [focus] = useState(props.focus);
  // The host and the questions follow a frame later, so that a long form opens as fast as a short one.
  const whole = useDeferredValue(true, false);
  const { form, masks, control, setFocus, searching, setSearching } = details;
  const asked = PERSON.filter(({ key }) => (key === 'name' ? asksName : form.type[key] !== 'off'));
  const order: (DetailName | undefined)[] = [
    ...asked.map(({ key }) => `person.${key}` as const),
    ...(form.type.host === 'off' ? [] : ['host' as const]),
    ...form.fields.map(({ id, kind }) => (isChoice(kind) ? undefined : (`answers.${id}` as const))),
  ];
  const typed = <Name extends DetailName>(name: Name) => ({
    control,
    setFocus,
    name,
    next: order[order.indexOf(name) + 1],
    mask: masks[name],
    autoFocus: focus === name,
  });
  return (
    <Box style={styles.form}>
      <Box style={styles.pairs}>
        {asked.map(({ key, ...input }) => (
          <Box key={key} style={styles.half}>
            <TypedInput
              {...input}
              {...typed(`person.${key}`)}
              label={t(key)}
              required={key === 'name' || form.type[key] === 'required'}
              autofill={autofill}
            />
          </Box>
        ))}
      </Box>
      {form.type.host !== 'off' && (whole || focus === 'host') && (
        <HostInput
          {...{ control, searching, setSearching }}
          required={form.type.host === 'required'}
          autoFocus={focus === 'host'}
          search={searchHosts}
        />
      )}
      {whole &&
        form.fields.map((question) =>
          isChoice(question.kind) ? (
            <ChoiceInput key={question.id} control={control} question={question} />
          ) : (
            <TypedInput
              key={question.id}
              {...typed(`answers.${question.id}`)}
              label={translated(question, 'label', language)}
              required={question.required}
              multiline={question.kind === 'essay'}
              maxLength={MAX_ANSWER_LENGTH[question.kind]}
              autofill={false}
            />
          ),
        )}
      {whole && children}
    </Box>
  );
}
