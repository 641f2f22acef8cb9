import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStrings } from '@/i18n';
import { Icon, makeStyles, Row, Stack, Text, Touchable, useTheme } from '@/ui';
import { strings } from './strings';
import { BARS, type Turn } from './use-turn';

const AGES = Array.from({ length: BARS }, (_, age) => age);
const RESTING = 2;

const useStyles = makeStyles(({ colors, space, target }) => ({
  dial: {
    width: target + space.md,
    height: target + space.md,
    borderRadius: target,
    borderWidth: 1,
    borderColor: colors.brass,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bars: { flexShrink: 1, overflow: 'hidden' },
  outwards: { flexDirection: 'row-reverse' },
  bar: { width: RESTING, backgroundColor: colors.brass },
}));

/** The newest level is beside the microphone, and older ones fade outwards. */
function Bars({ meter, reversed }: Pick<Turn, 'meter'> & { reversed?: boolean }) {
  const styles = useStyles();
  const { target } = useTheme();
  const levels = useStore(meter, (state) => state.levels);
  return (
    <Row aria-hidden gap="sm" style={[styles.bars, reversed && styles.outwards]}>
      {AGES.map((age) => {
        const fade = 1 - age / BARS;
        const height = RESTING + Math.round((levels[age] ?? 0) ** 2 * target * Math.sqrt(fade));
        return <View key={age} style={[styles.bar, { height, opacity: 0.3 + 0.7 * fade }]} />;
      })}
    </Row>
  );
}

/** Whose turn it is. A tap cuts the question short, or starts listening again. */
export function Meter({ turn: { meter, interrupt }, onSpeak }: { turn: Turn; onSpeak: () => void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const status = useStore(meter, (state) => state.status);
  const listening = status === 'listening';
  return (
    <Stack gap="sm" align="center">
      <Row gap="lg">
        <Bars meter={meter} reversed />
        <Touchable
          aria-label={t(status === 'off' ? 'speakAgain' : 'answerNow')}
          fill={listening ? colors.brand : colors.surface}
          style={styles.dial}
          onPress={status === 'off' ? onSpeak : interrupt}
        >
          <Icon name="mic" tone={listening ? 'onBrand' : 'brand'} />
        </Touchable>
        <Bars meter={meter} />
      </Row>
      {/* Not announced, since the microphone would hear the screen reader. The cue tells instead. */}
      <Text variant="caps" tone={listening ? 'ink' : 'muted'} align="center">
        {t(status)}
      </Text>
    </Stack>
  );
}
