import { isHexColour, readableOn } from '@visitor-sign/core/branding';
import { translated } from '@visitor-sign/core/common';
import { Image } from 'react-native';
import { useLanguage, useStrings } from '@/i18n';
import { Heading, makeStyles, Ornament, Stack, Text, useTheme } from '@/ui';
import type { WelcomeProps } from './props';
import { strings } from './strings';

/** More letters than this would take three lines at the greeting's size. */
const LONG_GREETING = 36;

const useStyles = makeStyles(({ space, column }) => ({
  logo: { width: column / 2, maxWidth: '100%', height: space.huge },
}));

type GreetingProps = Pick<WelcomeProps, 'accountName' | 'branding' | 'logoUri'> & {
  /** Shown beside an editor, from which it must not take the focus. */
  preview?: boolean;
};

export function Greeting({ accountName, branding, logoUri, preview }: GreetingProps) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { colors } = useTheme();
  const text = translated(branding, 'welcomeText', useLanguage().language) || t('welcome');
  const { textColor } = branding;
  const color = textColor && isHexColour(textColor) ? readableOn(textColor, colors.field) : colors.ink;
  return (
    <Stack gap="md" align="center">
      {logoUri ? (
        <Image
          source={{ uri: logoUri }}
          alt={accountName}
          aria-label={accountName}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : (
        <Text variant="caps" tone="brass" align="center">
          {accountName}
        </Text>
      )}
      <Heading
        variant={text.length > LONG_GREETING ? 'title' : 'greeting'}
        align="center"
        style={{ color }}
        focusOnMount={!preview}
      >
        {text}
      </Heading>
      <Ornament />
    </Stack>
  );
}
