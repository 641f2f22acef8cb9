import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { MINUTE } from '@visitor-sign/core/time';
import { useEffect, useState } from 'react';
import { useDoorPrinting } from '@/features/door-printing';
import { NoticeSource } from '@/features/privacy-notice';
import { preloadSignIn } from '@/features/sign-in';
import { useCrashLanguage } from '@/features/start';
import { useKeepAppCopy } from '@/features/updates';
import { brandOf } from '@/features/welcome';
import { type Language, LanguageProvider } from '@/i18n';
import { useKeepAwake } from '@/platform/keep-awake';
import { kioskMode, useBackGuard } from '@/platform/kiosk-mode';
import { useQuickTaps } from '@/platform/quick-taps';
import { prepareScanner } from '@/platform/scanner';
import { ThemeProvider } from '@/ui';
import { DoneScreen } from './done/done-screen';
import { EmployeeScreen } from './employee/employee-screen';
import { NamedExpress } from './express';
import { Home } from './home';
import { IdleGuard } from './idle-guard';
import { InvitationScreen } from './invited/invitation-screen';
import { PrivacyScene } from './privacy-scene';
import type { Scene, SceneProps } from './scenes';
import { SignOutScreen } from './sign-out/sign-out-screen';
import { StaffScreen } from './staff/staff-screen';
import { useOnceShown } from './timers';
import { useUpdateWhenIdle } from './use-update';
import { VisitorSignIn } from './visitor-sign-in';

/** One person's turn at the tablet. All that they typed lives below this, and goes when it ends. */
type Turn = { number: number; language: Language; open?: { scene: Scene; config: KioskConfig } };

function SceneScreen({ scene, ...props }: SceneProps & { scene: Scene }) {
  switch (scene.kind) {
    case 'signIn':
      return <VisitorSignIn {...props} typeId={scene.typeId} />;
    case 'voice':
      return <VisitorSignIn {...props} spoken />;
    case 'invitation':
      return <InvitationScreen {...props} />;
    case 'signOut':
      return <SignOutScreen {...props} />;
    case 'employee':
      return <EmployeeScreen {...props} />;
    case 'namedExpress':
      return <NamedExpress {...props} />;
    case 'privacy':
      return <PrivacyScene {...props} />;
    case 'staff':
      return <StaffScreen {...props} />;
    case 'done':
      return <DoneScreen {...props} ending={scene.ending} />;
  }
}

function prepare() {
  prepareScanner();
  // A step that could not be fetched now is tried again when a visitor reaches it.
  preloadSignIn().catch(() => {});
}

export function Reception({ config }: { config: KioskConfig }) {
  const [{ number, language, open }, setTurn] = useState<Turn>({ number: 0, language: 'en' });
  // A save that ends after its turn must not show its Done screen to the next person.
  const change = (to: Partial<Turn>) =>
    setTurn((turn) => (turn.number === number ? { ...turn, ...to } : turn));
  const endTurn = () => change({ number: number + 1, language: 'en', open: undefined });
  const show = (scene: Scene) => change({ open: { scene, config: open?.config ?? config } });
  const onDone: SceneProps['onDone'] = (ending) => show({ kind: 'done', ending });

  const inUse = Boolean(open) || language !== 'en';
  const spoken = open?.scene.kind === 'staff' ? 'en' : language;

  useKeepAwake();
  useQuickTaps();
  useDoorPrinting(config, language);
  useKeepAppCopy();
  useCrashLanguage(spoken);
  useBackGuard(endTurn);
  useUpdateWhenIdle(!inUse);
  useEffect(() => kioskMode.set(true), []);
  useOnceShown(prepare);

  const waitsForReception = open?.scene.kind === 'done';
  return (
    <LanguageProvider language={spoken}>
      <ThemeProvider density="visitor" brand={brandOf((open?.config ?? config).branding)}>
        <IdleGuard
          key={number}
          patience={waitsForReception ? 3 * MINUTE : MINUTE}
          active={inUse}
          onIdle={endTurn}
        >
          {open ? (
            <NoticeSource value={open.config.privacyNotice}>
              <SceneScreen {...open} onDone={onDone} onHome={endTurn} />
            </NoticeSource>
          ) : (
            <Home
              config={config}
              onOpen={show}
              onDone={onDone}
              onLanguage={(picked) => change({ language: picked })}
            />
          )}
        </IdleGuard>
      </ThemeProvider>
    </LanguageProvider>
  );
}
