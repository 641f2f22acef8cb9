import { askMode } from '@visitor-sign/core/visitor-types';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { makeStyles, Row, Text } from '@/ui';
import { FormSegmented } from '@/ui/form';
import { strings } from '../strings';
import type { SectionProps } from '../type-form';

interface AskModeProps extends Pick<SectionProps, 'form'> {
  name: 'host' | 'email' | 'phone' | 'company' | 'photo';
}

export function AskMode({ form, name }: AskModeProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  return (
    <Row gap="sm" justify="between">
      <Text aria-hidden>{t(name)}</Text>
      <View style={styles.modes}>
        <FormSegmented
          control={form.control}
          name={name}
          label={t(name)}
          hideLabel
          options={askMode.options.map((value) => ({ value, label: t(value) }))}
        />
      </View>
    </Row>
  );
}

const useStyles = makeStyles(() => ({ modes: { minWidth: 232 } }));
