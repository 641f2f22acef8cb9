import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { doorLink, turnAt, writeDoorCode } from '@visitor-sign/core/phone';
import { useEffect, useMemo, useState } from 'react';
import { deviceApi, serverNow } from '@/features/device';
import { PhoneCode } from '@/features/welcome';
import { useShown } from './timers';

const LOOK_EVERY_MS = 1000;

/** Made on the tablet, by the server's clock, so that it keeps turning while the tablet is offline. */
export function TurningPhoneCode({ config: { kiosk, doorKey, publicUrl } }: { config: KioskConfig }) {
  const shown = useShown();
  const [turn, setTurn] = useState(() => turnAt(serverNow()));
  useEffect(() => {
    const timer = setInterval(() => setTurn(turnAt(serverNow())), LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  const code = useMemo(
    () => shown && writeDoorCode(doorKey, { source: 'kiosk', id: kiosk.id, turn }),
    [shown, doorKey, kiosk.id, turn],
  );
  return <PhoneCode link={code ? doorLink(publicUrl ?? deviceApi.url(''), code) : null} />;
}
