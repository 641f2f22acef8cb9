import { isHexColour } from '@visitor-sign/core/branding';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { noticeStrings } from '@/features/privacy-notice';
import { useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Button, IconButton, Row, Screen, Stack, Text, ThemeProvider, useTheme } from '@/ui';
import { brandOf } from './brand';
import { DoorPlate } from './door-plate';
import { Greeting } from './greeting';
import { LanguageRow } from './language-row';
import { WithPhoneCode } from './phone-code';
import type { WelcomeProps } from './props';
import { strings } from './strings';
import { veilOf } from './veil';
import { WaysIn } from './ways-in';

const NARROW = 700;
const LOW = 500;
const ROOMY = 800;
const TALL = 900;
const CODE_ROW = 240;

/** The kiosk's first screen. It holds no state of the kiosk, so the console shows it as a preview too. */
export function Welcome(props: WelcomeProps) {
  const t = useStrings(strings);
  const { scheme, colors } = useTheme();
  const { branding, backgroundUri } = props;
  const field =
    branding.primaryColor && isHexColour(branding.primaryColor) ? branding.primaryColor : colors.field;
  const picture = backgroundUri ? { uri: backgroundUri, ...veilOf(field) } : undefined;
  const windowSize = useWindowDimensions();
  const [measured, setMeasured] = useState<{ width: number; height: number }>();
  const { width, height } = measured ?? windowSize;
  const compact = width < NARROW || height < LOW;
  const beside = Boolean(props.phoneCode) && width >= TALL && width > height;
  const room = props.phoneCode && !beside ? height - CODE_ROW : height;
  const tall = room >= TALL;
  const crowded = room < ROOMY && (props.types.length > 2 || Boolean(props.expressButtons?.length));
  const privacy = {
    icon: 'shield',
    label: useStrings(noticeStrings)('title'),
    onPress: () => props.onAction?.({ kind: 'privacy' }),
  } as const;
  const header = (
    <Row gap="md" padX="sm">
      <Stack grow>
        <Text variant="caps" lines={2}>
          {props.place}
        </Text>
      </Stack>
      {props.status}
      {props.hasPrivacyNotice &&
        (compact ? <IconButton {...privacy} tone="muted" /> : <Button {...privacy} variant="quiet" small />)}
      <IconButton
        icon="lock"
        tone="muted"
        label={t('staff')}
        onPress={() => props.onAction?.({ kind: 'staff' })}
      />
    </Row>
  );
  return (
    <Stack
      grow
      style={webOnly({ userSelect: 'none' })}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout)}
    >
      <ThemeProvider
        density="visitor"
        scheme={scheme}
        compact={compact}
        brand={{ ...brandOf(branding), field: picture?.worst ?? field }}
      >
        <Screen
          tone="field"
          centered
          width={beside ? 'wide' : 'column'}
          nested={!props.onAction}
          backdrop={<DoorPlate picture={picture} />}
          header={header}
          footer={<LanguageRow onLanguage={props.onLanguage} />}
        >
          <Stack gap={crowded ? 'xl' : 'xxxl'} padX={compact ? 'sm' : undefined}>
            <Greeting {...props} preview={!props.onAction} />
            <WithPhoneCode code={props.phoneCode} beside={beside}>
              <WaysIn {...props} twoColumns={width >= NARROW && props.types.length > (tall ? 4 : 1)} />
            </WithPhoneCode>
          </Stack>
        </Screen>
      </ThemeProvider>
    </Stack>
  );
}
