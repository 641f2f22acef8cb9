import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '@/i18n';
import { IconButton, Row, Screen, Stack, Text, ThemeProvider, useTheme } from '@/ui';
import { brandOf } from './brand';
import { DoorPlate } from './door-plate';
import { Greeting } from './greeting';
import { LanguageRow } from './language-row';
import type { WelcomeProps } from './props';
import { strings } from './strings';
import { WaysIn } from './ways-in';

const NARROW = 700;
const TALL = 900;

/** The kiosk's first screen. It holds no state of the kiosk, so the console shows it as a preview too. */
export function Welcome(props: WelcomeProps) {
  const t = useStrings(strings);
  const { scheme } = useTheme();
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<{ width: number; height: number }>();
  const { width, height } = measured ?? windowSize;
  const compact = width < NARROW || height < NARROW - 200;
  const tall = height >= TALL;
  const header = (
    <Row gap="md" padX="sm">
      <Stack grow>
        <Text variant="caps" lines={2}>
          {props.place}
        </Text>
      </Stack>
      {props.status}
      <IconButton
        icon="lock"
        tone="muted"
        label={t('staff')}
        onPress={() => props.onAction?.({ kind: 'staff' })}
      />
    </Row>
  );
  return (
    <Stack grow onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}>
      <ThemeProvider density="visitor" scheme={scheme} compact={compact} brand={brandOf(props.branding)}>
        <Screen
          tone="field"
          centered
          nested={!props.onAction}
          backdrop={<DoorPlate pictureUri={props.backgroundUri} />}
          header={header}
          footer={<LanguageRow onLanguage={props.onLanguage} />}
        >
          <Stack gap={tall ? 'xxxl' : 'xl'}>
            <Greeting {...props} />
            <WaysIn {...props} twoColumns={width >= NARROW && props.types.length > (tall ? 4 : 1)} />
          </Stack>
        </Screen>
      </ThemeProvider>
    </Stack>
  );
}
