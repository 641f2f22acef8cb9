import { isHexColour, textOn } from '@visitor-sign/core/branding';
import { View } from 'react-native';
import { useStrings } from '@/i18n';
import { Icon, makeStyles, Notice, Row, Stack, TextField, Touchable } from '@/ui';
import { type Swatch, tidyColour } from './colours';
import { strings } from './strings';

interface ColourFieldProps {
  label: string;
  swatches: readonly Swatch[];
  value: string | null | undefined;
  onChange(value: string): void;
  error?: string;
  /** Says which shade is shown in its place. */
  adjustment?: string;
}

export function ColourField({ label, swatches, value, onChange, error, adjustment }: ColourFieldProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const typed = value ?? '';
  return (
    <Stack gap="xs">
      <View>
        <TextField
          kind="code"
          label={label}
          hint={t('colourHint')}
          error={error}
          value={typed}
          onChange={onChange}
          onBlur={() => onChange(tidyColour(typed))}
        />
        {isHexColour(typed) && <View style={[styles.chip, styles.sample, { backgroundColor: typed }]} />}
      </View>
      <Row role="group" aria-label={t('swatches', { label })} wrap>
        {swatches.map(({ name, colour }) => {
          const chosen = colour === typed.toUpperCase();
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-checked={chosen}
              aria-label={t(name)}
              onPress={() => onChange(chosen ? '' : colour)}
              style={styles.swatch}
            >
              <View style={[styles.chip, { backgroundColor: colour }]}>
                {chosen && <Icon name="check" color={textOn(colour)} />}
              </View>
            </Touchable>
          );
        })}
      </Row>
      {adjustment ? <Notice message={adjustment} /> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space, target, type }) => ({
  swatch: { width: target, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  chip: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.outline,
  },
  // Inside the end of the input, which stands below its label.
  sample: {
    position: 'absolute',
    end: (target - space.xxl) / 2,
    top: type.label.lineHeight + space.xs + (target - space.xxl) / 2,
  },
}));
