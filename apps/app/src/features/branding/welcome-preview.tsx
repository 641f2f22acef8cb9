import type { Branding } from '@visitor-sign/core/branding';
import { publicNoticeOf } from '@visitor-sign/core/privacy';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useList } from '@/features/console';
import { Preview } from '@/features/preview';
import { usePrivacy } from '@/features/privacy';
import { useSession } from '@/features/session';
import { PhoneCode, Welcome } from '@/features/welcome';
import { LanguageProvider, useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { makeStyles, Segmented } from '@/ui';
import { strings } from './strings';

const TABLETS = { landscape: { width: 1180, height: 820 }, portrait: { width: 820, height: 1180 } };
const ORIENTATIONS = ['landscape', 'portrait'] as const;
const MOST_HEIGHT = 520;

/** A picture of a screen, laid out at a tablet's true size and shrunk to fit. Nothing in it can be pressed. */
function Shrunk({ size, children }: { size: { width: number; height: number }; children: ReactNode }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const scale = Math.min(room / size.width, MOST_HEIGHT / size.height);
  return (
    <View
      role="img"
      accessible
      aria-label={t('previewOf')}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <View style={[styles.tablet, { width: size.width * scale, height: size.height * scale }]}>
        <View
          aria-hidden
          {...webOnly({ inert: true })}
          style={[styles.screen, size, { transform: [{ scale }] }]}
        >
          <SafeAreaInsetsContext value={null}>{children}</SafeAreaInsetsContext>
        </View>
      </View>
    </View>
  );
}

/** Welcome as the first building's kiosks would show it, with the express buttons if one of them ever does. */
export function WelcomePreview({ branding }: { branding: Branding }) {
  const t = useStrings(strings);
  const { api, me } = useSession();
  const [orientation, setOrientation] = useState<keyof typeof TABLETS>('landscape');
  const [building] = useList('buildings').data ?? [];
  const types = useList('visitor-types').data?.filter((type) => type.buildingId === building?.id) ?? [];
  const doors = useList('entry-points').data?.filter((door) => door.buildingId === building?.id);
  const unattended = useList('kiosks').data?.some(
    (kiosk) => kiosk.unattended && doors?.some(({ id }) => id === kiosk.entryPointId),
  );
  const buttons = useList('express-buttons').data?.filter((button) =>
    types.some(({ id }) => id === button.visitorTypeId),
  );
  const privacy = usePrivacy().data;
  return (
    <Preview>
      {(language) => (
        <>
          <Shrunk size={TABLETS[orientation]}>
            <LanguageProvider language={language}>
              <Welcome
                key={orientation}
                accountName={me.account.name}
                place={building?.name ?? ''}
                branding={branding}
                logoUri={branding.logoUrl && api.url(branding.logoUrl)}
                backgroundUri={branding.backgroundUrl && api.url(branding.backgroundUrl)}
                types={types.sort((a, b) => a.order - b.order)}
                expressButtons={unattended ? buttons : undefined}
                hasPrivacyNotice={Boolean(privacy && publicNoticeOf(privacy))}
                hasVoice={building?.voiceSignIn}
                phoneCode={building?.phoneSignIn && <PhoneCode link={api.url('/')} />}
              />
            </LanguageProvider>
          </Shrunk>
          <Segmented
            label={t('orientation')}
            hideLabel
            options={ORIENTATIONS.map((value) => ({ value, label: t(value) }))}
            value={orientation}
            onChange={setOrientation}
          />
        </>
      )}
    </Preview>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  tablet: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius },
  screen: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left', pointerEvents: 'none' },
}));
