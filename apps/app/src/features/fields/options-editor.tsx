import { memo, useState } from 'react';
import { View } from 'react-native';
import { AddButton, OrderButtons } from '@/features/editor';
import { useStrings } from '@/i18n';
import { useLatest } from '@/platform/use-latest';
import { FieldError, makeStyles, Row, Select, Stack, TextField } from '@/ui';
import { blankOption, type OptionValues } from './field-values';
import { strings } from './strings';

const ACTIONS = ['allow', 'hold', 'deny'] as const;

interface OptionRowProps extends Omit<OptionValues, 'translations'> {
  index: number;
  count: number;
  error?: string;
  autoFocus: boolean;
  onEdit(edit: (options: OptionValues[]) => OptionValues[]): void;
  onAdd(): void;
}

// Memoised, so that a keystroke redraws one row of what may be hundreds.
const OptionRow = memo(
  ({ text, action, ruleMessage, index, count, error, autoFocus, onEdit, onAdd }: OptionRowProps) => {
    const t = useStrings(strings);
    const styles = useStyles();
    const which = { number: index + 1 };
    const change = (part: Partial<OptionValues>) =>
      onEdit((options) => options.map((option, at) => (at === index ? { ...option, ...part } : option)));
    return (
      <Stack gap="sm" style={styles.option}>
        <Row gap="sm" align="start" wrap>
          <View style={styles.text}>
            <TextField
              label={t('option', which)}
              placeholder={t('option', which)}
              hideLabel
              autoFocus={autoFocus}
              error={error}
              value={text}
              onChange={(next) => change({ text: next })}
              onSubmit={index === count - 1 ? onAdd : undefined}
            />
          </View>
          <Row style={styles.controls}>
            <Stack grow>
              <Select
                label={t('outcome', which)}
                hideLabel
                options={ACTIONS.map((value) => ({ value, label: t(value) }))}
                value={action}
                onChange={(next) => change({ action: next })}
              />
            </Stack>
            <OrderButtons
              index={index}
              count={count}
              name={t('option', which).toLowerCase()}
              onEdit={onEdit}
            />
          </Row>
        </Row>
        {action !== 'allow' && (
          <TextField
            label={t('message', which)}
            hint={t('messageHint')}
            optional
            multiline
            rows={2}
            maxLength={500}
            value={ruleMessage}
            onChange={(next) => change({ ruleMessage: next })}
          />
        )}
      </Stack>
    );
  },
);

interface OptionsEditorProps {
  value: OptionValues[];
  onChange(value: OptionValues[]): void;
  /** What is wrong with the list as a whole. */
  error?: string;
  errorAt(index: number): string | undefined;
}

export function OptionsEditor({ value, onChange, error, errorAt }: OptionsEditorProps) {
  const t = useStrings(strings);
  const [added, setAdded] = useState<number>();
  const onEdit = useLatest((edit: (options: OptionValues[]) => OptionValues[]) => onChange(edit(value)));
  const onAdd = useLatest(() => {
    setAdded(value.length);
    onChange([...value, blankOption]);
  });

  const row = ({ text, action, ruleMessage }: OptionValues, index: number) => (
    <OptionRow
      key={index}
      {...{ text, action, ruleMessage, index, onEdit, onAdd }}
      count={value.length}
      error={errorAt(index)}
      autoFocus={index === added}
    />
  );
  return (
    <>
      {value.map(row)}
      {error ? <FieldError message={error} /> : null}
      <AddButton label={t('addOption')} onPress={onAdd} />
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  option: { paddingStart: space.md, borderStartWidth: 1, borderColor: colors.brass },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 200 },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 312 },
}));
