import type { Backend } from './backend.ts';
import { createDevice, type Device } from './device.ts';
import type { World } from './world.ts';

/** Something that a person did at a device, and the truth about it. */
export interface Deed {
  fact: any;
  device: Device;
  at: number;
  entryPointId?: string;
  /** Whether the device said that it was saved. If it crashed first, the server may or may not get it. */
  saved: boolean;
  /** For a sign-in or sign-out. */
  who?: string;
  /** For a mark: the ids of the log entries that its maker had. */
  seen?: string[];
}

export type Site = Awaited<ReturnType<typeof openSite>>;

/** An account of its own for one schedule, with two doors, three tablets and a warden's phone. */
export async function openSite(world: World, backend: Backend) {
  await backend.openAccount(world);
  const post = (path, body) => backend.must(world, `POST ${path}`, { body });
  const { id: buildingId } = await post('buildings', { name: `Seed ${world.seed}`, timezone: 'UTC' });
  const doors = [];
  for (const name of ['North', 'South']) doors.push((await post('entry-points', { buildingId, name })).id);
  const autoSignOut = world.pick(['never', 'midnight', 'hours']);
  const type = await post('visitor-types', { buildingId, name: 'Guest', autoSignOut, autoSignOutHours: 2 });
  const host = await post('users', { name: 'Hana Lee', email: `hana${world.seed}@example.com` });

  async function pair(device: Device) {
    const entryPointId = world.pick(doors);
    const { pairingCode } = await post('kiosks', { entryPointId });
    device.kiosk = { ...(await post('/pair', { code: pairingCode, pin: '4821' })), entryPointId };
  }

  const tablets = ['A', 'B', 'C'].map((name) => createDevice(world, backend, buildingId, name, true));
  for (const tablet of tablets) await pair(tablet);
  const config = await backend.must(world, 'GET /device/config', { token: tablets[0].kiosk?.token });
  const devices = [...tablets, createDevice(world, backend, buildingId, 'phone', false)];
  return { world, backend, buildingId, config, type, host, tablets, devices, pair, deeds: [] as Deed[] };
}
