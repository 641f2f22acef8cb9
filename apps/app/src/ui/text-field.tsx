import { type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { useLanguage, useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Box } from '@/platform/elements';
import { Field, type FieldProps, useInputStyles } from './field';
import { Icon } from './icon';
import { strings } from './strings';
import { makeStyles, useTheme } from './theme-provider';

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const kinds = {
  text: {},
  name: { ...verbatim, autoCapitalize: 'words', autoComplete: 'name' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  number: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  url: { ...verbatim, inputMode: 'url' },
  password: { ...verbatim, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' },
  pin: { inputMode: 'numeric', secureTextEntry: true, autoComplete: 'off' },
  code: { ...verbatim, autoCapitalize: 'characters', autoComplete: 'off' },
  search: { ...verbatim, autoComplete: 'off', enterKeyHint: 'search' },
} satisfies Record<string, TextInputProps>;

/** For a shared tablet, which must not offer one visitor's details to the next. */
const forgetful = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
} as const;

export type TextFieldHandle = TextInputInstance;

export type TextFieldProps = FieldProps &
  Pick<
    TextInputProps,
    'placeholder' | 'multiline' | 'maxLength' | 'autoFocus' | 'enterKeyHint' | 'testID'
  > & {
    value: string;
    onChange: (value: string) => void;
    /** Chooses the keypad, capitals and autofill. */
    kind?: keyof typeof kinds;
    /** Shows how much of `maxLength` is used. */
    counter?: boolean;
    autofill?: boolean;
    /** The lines that a multiline field shows. */
    rows?: number;
    onSubmit?: () => void;
    onFocus?: () => void;
    onBlur?: () => void;
    ref?: Ref<TextFieldHandle>;
  };

const useStyles = makeStyles(({ colors, type, space, compact, icon }) => ({
  input: {
    fontFamily: type.body.fontFamily,
    // Safari on a phone zooms the page for anything smaller.
    fontSize: compact ? Math.max(16, type.body.fontSize) : type.body.fontSize,
    color: colors.ink,
  },
  multiline: { paddingVertical: space.md, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand },
  search: { paddingStart: icon + space.md + space.sm },
  lens: {
    position: 'absolute',
    start: space.md,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));

export function TextField(props: TextFieldProps) {
  const { label, hint, error, required, optional, disabled, hideLabel, ...own } = props;
  const {
    kind = 'text',
    counter,
    autofill = true,
    rows = 4,
    onChange,
    onSubmit,
    onFocus,
    onBlur,
    ...input
  } = own;
  const t = useStrings(strings);
  const { direction } = useLanguage();
  const { colors, type, space, scheme } = useTheme();
  const box = useInputStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const count =
    counter && input.maxLength
      ? t('counter', { used: input.value.length, limit: input.maxLength })
      : undefined;
  return (
    <Field {...{ label, hint, error, optional, hideLabel }} counter={count}>
      {(access) => (
        <Box>
          <TextInput
            {...kinds[kind]}
            {...(!autofill && forgetful)}
            {...access}
            {...webOnly({ 'aria-required': required })}
            {...input}
            readOnly={disabled}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.inkMuted}
            onChangeText={onChange}
            onSubmitEditing={onSubmit && (() => onSubmit())}
            onFocus={() => {
              setFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[
              box.box,
              styles.input,
              { textAlign: direction === 'rtl' ? 'right' : 'left' },
              input.multiline && [
                styles.multiline,
                { minHeight: rows * type.body.lineHeight + 2 * space.md },
              ],
              kind === 'search' && styles.search,
              focused && styles.focused,
              Boolean(error) && box.invalid,
              disabled && box.disabled,
            ]}
          />
          {kind === 'search' && (
            <Box style={styles.lens}>
              <Icon name="search" tone="muted" />
            </Box>
          )}
        </Box>
      )}
    </Field>
  );
}
