import { useWindowDimensions } from 'react-native';
import { languageNames, languages, useLanguage, useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { makeStyles, Row, Text, Touchable, useTheme } from '@/ui';
import type { WelcomeProps } from './props';
import { strings } from './strings';

const useStyles = makeStyles(({ colors, space, radius, target, compact }) => ({
  // The same order in every language, so that a wrong tap is undone by the finger that made it.
  reversed: { flexDirection: 'row-reverse' },
  choice: {
    minWidth: target,
    paddingHorizontal: compact ? space.sm : space.lg,
    justifyContent: 'center',
    borderRadius: radius,
  },
  third: { flexBasis: '30%' },
  name: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: 'transparent' },
  current: { borderColor: colors.brass },
}));

export function LanguageRow({ onLanguage }: Pick<WelcomeProps, 'onLanguage'>) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // On an upright phone, two even rows instead of one with a straggler.
  const upright = useTheme().compact && width < height;
  const { language: current, direction } = useLanguage();
  return (
    <Row
      role="radiogroup"
      aria-label={t('language')}
      justify="center"
      wrap
      style={direction === 'rtl' && styles.reversed}
    >
      {languages.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === current}
          style={[styles.choice, upright && styles.third]}
          onPress={() => onLanguage?.(language)}
        >
          <Text
            variant="hint"
            tone={language === current ? 'ink' : 'muted'}
            align="center"
            accessibilityLanguage={language}
            {...webOnly({ lang: language })}
            style={[styles.name, language === current && styles.current]}
          >
            {languageNames[language]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
