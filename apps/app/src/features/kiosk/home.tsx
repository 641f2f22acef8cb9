import { expressOnOffer } from '@visitor-sign/core/express';
import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { mediaUri, recordSignIn, serverNow, useDevice } from '@/features/device';
import { Welcome, type WelcomeAction } from '@/features/welcome';
import { type Language, useLanguage } from '@/i18n';
import { toast } from '@/platform/toast';
import { DoubleTapShield } from '@/ui';
import { TurningPhoneCode } from './phone-code';
import { Rehearsal } from './rehearsal';
import type { Ending, Scene } from './scenes';
import { SyncStatus } from './sync-status';
import { useTick } from './timers';
import { useWrite } from './use-write';

const OPENING_HOURS_TICK_MS = 15_000;

type HomeProps = {
  config: KioskConfig;
  onOpen: (scene: Scene) => void;
  onDone: (ending: Ending) => void;
  onLanguage: (language: Language) => void;
};

export function Home({ config, onOpen, onDone, onLanguage }: HomeProps) {
  const { account, branding, building, entryPoint, forms, kiosk } = config;
  const { language } = useLanguage();
  const media = useDevice((device) => device.media);
  const { write } = useWrite(onDone, (message) => toast(message, 'error'));
  useTick(kiosk.unattended === 'outsideHours' ? OPENING_HOURS_TICK_MS : null);

  function act(action: WelcomeAction) {
    if (action.kind !== 'express') return onOpen(action);
    const arrival = { expressButtonId: action.buttonId, channel: 'express', language } as const;
    write(() => recordSignIn(config, arrival), { kind: 'announced' });
  }

  return (
    <>
      <Welcome
        accountName={account.name}
        place={`${building.name} · ${entryPoint.name}`}
        branding={branding}
        logoUri={branding.logoUrl && mediaUri(branding.logoUrl, media)}
        backgroundUri={branding.backgroundUrl && mediaUri(branding.backgroundUrl, media)}
        types={forms.map(({ type }) => type)}
        expressButtons={expressOnOffer(config, serverNow()) ? config.expressButtons : []}
        hasVoice={config.speech && building.voiceSignIn}
        hasPrivacyNotice={Boolean(config.privacyNotice)}
        onAction={act}
        onLanguage={onLanguage}
        status={<SyncStatus />}
        phoneCode={building.phoneSignIn && <TurningPhoneCode config={config} />}
      />
      <Rehearsal config={config} />
      {/* The languages lie where Done's button was. */}
      <DoubleTapShield over="footer" />
    </>
  );
}
