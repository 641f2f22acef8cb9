import { SignInFlow } from '@/features/sign-in';
import { VoiceSignIn } from '@/features/voice';
import { GuestSignIn } from './invited/guest-sign-in';
import { useRecognisedGuest } from './invited/use-recognised-guest';
import { useKioskPorts } from './kiosk-ports';
import type { SceneProps } from './scenes';

export function VisitorSignIn({
  typeId,
  spoken,
  ...props
}: SceneProps & { typeId?: string; spoken?: boolean }) {
  const { config } = props;
  const { guest, ports } = useRecognisedGuest(config, useKioskPorts(props));
  if (guest) return <GuestSignIn {...props} guest={guest} scanned={false} />;
  const Flow = spoken ? VoiceSignIn : SignInFlow;
  return (
    <Flow
      forms={config.forms}
      visitorTypeId={typeId}
      country={config.building.country}
      channel="kiosk"
      ports={ports}
    />
  );
}
