import { useState } from 'react';
import { View } from 'react-native';
import { AddButton, OrderButtons } from '@/features/editor';
import { useStrings } from '@/i18n';
import { FieldError, makeStyles, Row, Select, Stack, TextField } from '@/ui';
import { blankOption, type OptionValues } from './field-values';
import { strings } from './strings';

const ACTIONS = ['allow', 'hold', 'deny'] as const;

interface OptionsEditorProps {
  value: OptionValues[];
  onChange(value: OptionValues[]): void;
  /** What is wrong with the list as a whole. */
  error?: string;
  errorAt(index: number): string | undefined;
}

export function OptionsEditor({ value, onChange, error, errorAt }: OptionsEditorProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [added, setAdded] = useState<number>();
  const add = () => {
    setAdded(value.length);
    onChange([...value, blankOption]);
  };

  const row = (option: OptionValues, index: number) => {
    const which = { number: index + 1 };
    const change = (part: Partial<OptionValues>) =>
      onChange(value.map((each, at) => (at === index ? { ...each, ...part } : each)));
    return (
      <Stack key={index} gap="sm" style={styles.option}>
        <Row gap="sm" align="start" wrap>
          <View style={styles.text}>
            <TextField
              label={t('option', which)}
              placeholder={t('option', which)}
              hideLabel
              autoFocus={index === added}
              error={errorAt(index)}
              value={option.text}
              onChange={(text) => change({ text })}
              onSubmit={index === value.length - 1 ? add : undefined}
            />
          </View>
          <Row style={styles.controls}>
            <Stack grow>
              <Select
                label={t('outcome', which)}
                hideLabel
                options={ACTIONS.map((action) => ({ value: action, label: t(action) }))}
                value={option.action}
                onChange={(action) => change({ action })}
              />
            </Stack>
            <OrderButtons
              items={value}
              index={index}
              name={t('option', which).toLowerCase()}
              onChange={onChange}
            />
          </Row>
        </Row>
        {option.action !== 'allow' && (
          <TextField
            label={t('message', which)}
            hint={t('messageHint')}
            optional
            multiline
            rows={2}
            maxLength={500}
            value={option.ruleMessage}
            onChange={(ruleMessage) => change({ ruleMessage })}
          />
        )}
      </Stack>
    );
  };

  return (
    <>
      {value.map(row)}
      {error ? <FieldError message={error} /> : null}
      <AddButton label={t('addOption')} onPress={add} />
    </>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  option: { paddingStart: space.md, borderStartWidth: 1, borderColor: colors.brass },
  text: { flexGrow: 100, flexShrink: 1, flexBasis: 200 },
  controls: { flexGrow: 1, flexShrink: 1, flexBasis: 312 },
}));
