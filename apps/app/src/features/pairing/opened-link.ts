import { getServerAddress, readAddress, setServerAddress } from '@/api';
import { kioskMode } from '@/platform/kiosk-mode';

/**
 * Where a `visitor-sign://` link leads. Anyone can make one, so it neither leads out of a kiosk nor changes
 * a server that is set. With `?server=` it gives a new install its server.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (kioskMode.isOn()) return initial ? '/kiosk' : null;
  const named = new URLSearchParams(path.split('?')[1]).get('server');
  if (named === null) return path;
  const address = readAddress(named);
  if (address && !getServerAddress()) setServerAddress(address);
  // The rest of the link, such as a pairing code, is meant for that server alone.
  return address === getServerAddress() ? path : '/';
}
