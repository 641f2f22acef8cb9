import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { doorLink, turnAt, writeDoorCode } from '@visitor-sign/core/phone';
import { useEffect, useMemo, useState } from 'react';
import { deviceApi, serverNow } from '@/features/device';
import { PhoneCode } from '@/features/welcome';

const LOOK_EVERY_MS = 1000;

/** Made on the tablet, by the server's clock, so that it keeps turning while the tablet is offline. */
export function TurningPhoneCode({ config: { kiosk, doorKey, publicUrl } }: { config: KioskConfig }) {
  // Encoding takes a slow tablet a few frames, which the rest of Welcome does not wait for.
  const [turn, setTurn] = useState<number>();
  useEffect(() => {
    const look = () => setTurn(turnAt(serverNow()));
    const timer = setInterval(look, LOOK_EVERY_MS);
    look();
    return () => clearInterval(timer);
  }, []);
  const code = useMemo(
    () => turn !== undefined && writeDoorCode(doorKey, { source: 'kiosk', id: kiosk.id, turn }),
    [doorKey, kiosk.id, turn],
  );
  return <PhoneCode link={code ? doorLink(publicUrl ?? deviceApi.url(''), code) : null} />;
}
