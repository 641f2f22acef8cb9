import type { KioskCredential, PairInput } from '@visitor-sign/core/kiosks';
import { createClient } from '@/api';
import { loadQueue, stampWritesWith } from '@/features/queue';
import { askToPersistStorage } from '@/platform/queue-storage';
import { secrets } from '@/platform/secrets';
import { connect } from './connection';
import { deviceApi, loadHeld, useDevice, wipeHeld } from './device-store';
import { keepMedia } from './media';

const CREDENTIAL = 'kiosk-credential';
/** Stands in the credential's place, so that the tablet still says why after a restart. */
const REVOKED = 'revoked';

let disconnect: (() => void) | undefined;

export function stopDevice(): void {
  disconnect?.();
  disconnect = undefined;
}

function run(credential: KioskCredential) {
  stopDevice();
  useDevice.setState({ phase: 'paired', credential, offline: false });
  stampWritesWith(() => ({ kioskId: credential.kioskId, lastSync: useDevice.getState().lastSync }));
  // Not awaited: a browser may put the question to whoever is there.
  void askToPersistStorage().then((storagePersisted) => useDevice.setState({ storagePersisted }));
  disconnect = connect(credential.token, () => void forget('revoked').catch(broken));
}

const broken = () => useDevice.setState({ phase: 'broken' });

/** Wipes all but the queue: its visits happened, and go to the server once the tablet is paired again. */
async function forget(phase: 'revoked' | 'unpaired') {
  const own = JSON.stringify(useDevice.getState().credential);
  stopDevice();
  useDevice.setState({ phase: 'starting', credential: null });
  // Another tab may have dealt with it, or paired again, already.
  if ((await secrets.get(CREDENTIAL)) !== own) return startDevice();
  await wipeHeld();
  await keepMedia();
  await (phase === 'revoked' ? secrets.set(CREDENTIAL, REVOKED) : secrets.remove(CREDENTIAL));
  useDevice.setState({ phase });
}

/** Starts from what the disk holds, without waiting for the network. */
export async function startDevice(): Promise<void> {
  if (disconnect) return;
  try {
    const [stored] = await Promise.all([secrets.get(CREDENTIAL), loadHeld(), loadQueue()]);
    if (stored && stored !== REVOKED) run(JSON.parse(stored));
    else useDevice.setState({ phase: stored ? 'revoked' : 'unpaired', credential: null });
  } catch {
    broken();
  }
}

export async function pair(input: PairInput): Promise<void> {
  const credential = await createClient().post<KioskCredential>('/pair', input);
  await wipeHeld();
  await secrets.set(CREDENTIAL, JSON.stringify(credential));
  run(credential);
}

/** Answers false, and does nothing, while any write is unsent. */
export async function unpair(): Promise<boolean> {
  const { credential } = useDevice.getState();
  if (!credential || (await loadQueue()).length > 0) return false;
  // The server closes the socket as it does for a revoked kiosk.
  stopDevice();
  try {
    await deviceApi.delete('/device');
  } catch (error) {
    run(credential);
    throw error;
  }
  await forget('unpaired');
  return true;
}
