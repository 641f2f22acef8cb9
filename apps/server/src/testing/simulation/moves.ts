import { endAction, markAction, rowsIn } from '@visitor-sign/core/emergency';
import { entering } from '@visitor-sign/core/presence';
import { DAY, HOUR, MINUTE } from '@visitor-sign/core/time';
import type { Device } from './device.ts';
import type { Deed, Site } from './site.ts';
import { START } from './world.ts';

/** The last two give no contact, so each of their sign-ins is a person of its own. */
const NAMES = ['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay'];
export const hasContact = (name) => NAMES.indexOf(name) < 4;

const CLOCK_ERRORS = [20_000, -40_000, 15 * MINUTE, -HOUR, 9 * HOUR, -3 * DAY, 400 * DAY, -START];
export const wrongClock = ({ world }: Site) => world.pick(CLOCK_ERRORS);

function act({ world, deeds }: Site, device: Device, fact, truth: Partial<Deed> = {}, enters = null) {
  const deed = {
    fact,
    device,
    at: world.now,
    entryPointId: device.kiosk?.entryPointId,
    saved: false,
    ...truth,
  };
  deeds.push(deed);
  const { kind, id, visitId, personId, state } = fact;
  world.tell([device.name, kind, id, truth.who, visitId, personId, state].filter(Boolean).join(' '));
  device.run!.record(fact, enters, () => {
    deed.saved = true;
  });
}

const running = ({ world }: Site, devices: Device[]) => world.pick(devices.filter(({ run }) => run));

function signIn(site: Site) {
  const { world } = site;
  const [tablet, who, id] = [running(site, site.tablets), world.pick(NAMES), world.id()];
  if (!tablet) return;
  const person = { name: who, email: hasContact(who) ? `${who}${world.seed}@example.com` : null };
  const arrival = { person, visitorTypeId: site.type.id, hostUserId: site.host.id };
  const enters = entering(site.config, { id, at: tablet.run!.serverNow(), arrival });
  act(site, tablet, { kind: 'signIn', id, arrival }, { who }, enters);
}

function signOut(site: Site) {
  const tablet = running(site, site.tablets);
  const leaver = tablet && site.world.pick(tablet.run!.mayLeave());
  if (leaver)
    act(
      site,
      tablet,
      { kind: 'signOut', id: site.world.id(), visitId: leaver.visitId },
      { who: leaver.name! },
    );
}

function warden(site: Site) {
  const { world, buildingId } = site;
  const device = running(site, site.devices);
  if (!device?.run?.hasList()) return;
  const decide = (action, truth?) => act(site, device, { ...action, id: world.id(), buildingId }, truth);
  const ongoing = device.run!.ongoing();
  if (!ongoing)
    return decide({ kind: 'emergencyStart', message: 'Fire', drill: world.chance(0.3), evacuate: true });
  if (world.chance(0.12)) return decide(endAction(ongoing, !device.line.up));
  if (world.chance(0.08))
    return decide({ kind: 'rollCallAdd', emergencyId: ongoing.id, name: 'Gus', phone: null });
  // Few people get most of the marks, so that wardens often disagree.
  const row = world.pick(
    rowsIn(ongoing)
      .sort((a, b) => (a.person.id < b.person.id ? -1 : 1))
      .slice(0, world.pick([1, 2, 9])),
  );
  const state = world.pick(['safe', 'safe', 'needsHelp', 'needsHelp', 'missing', 'left'] as const);
  if (row) decide(markAction(ongoing, row, state), { seen: ongoing.log.map(({ id }) => id) });
}

function flipNetwork({ world, devices }: Site) {
  const { line, name } = world.pick(devices);
  line.set(!line.up);
  world.tell(`${name} is ${line.up ? 'connected' : 'cut off'}`);
}

function setClock(site: Site) {
  const device = site.world.pick(site.devices);
  device.clockError = site.world.chance(0.4) ? 0 : wrongClock(site);
  device.jumps += 1;
  site.world.tell(`${device.name}'s clock is now ${device.clockError} ms out`);
}

async function hoursPass({ world, backend, devices }: Site) {
  world.now += world.between(HOUR, 14 * HOUR);
  for (const { line } of devices) line.forgetsBefore = world.now;
  world.tell('hours have passed');
  await backend.signOutOverdue(world);
}

/** The tablet comes back as another kiosk, perhaps at the other door. An admin may first recover its queue. */
async function revoke(site: Site) {
  const { world, backend } = site;
  const tablet = running(site, site.tablets);
  if (!tablet) return;
  const recovers = world.chance(0.5);
  world.tell(`${tablet.name} is revoked${recovers ? ' and recovered' : ''}`);
  await backend.must(world, 'DELETE kiosks/:id', { id: tablet.kiosk!.kioskId });
  tablet.run!.stop();
  world.storm = false;
  if (recovers) await tablet.run!.handIn((body) => backend.call(world, 'POST kiosks/recovered', { body }));
  world.storm = true;
  tablet.switchOff();
  tablet.wipe();
  tablet.restarts += 1;
  await site.pair(tablet);
  tablet.start();
}

const crash = (site: Site) => running(site, site.devices)?.crash();

/** Each move as often as its weight. Half of the schedules have no emergency. */
export function movesFor({ world }: Site): ((site: Site) => unknown)[] {
  const weights = [
    [signIn, 20],
    [signOut, 10],
    [warden, world.pick([0, 40])],
    [flipNetwork, world.pick([0, 6, 14])],
    [crash, world.pick([0, 4])],
    [setClock, world.pick([0, 4])],
    [hoursPass, world.pick([0, 3])],
    [revoke, world.pick([0, 2])],
  ] as const;
  return weights.flatMap(([move, weight]) => Array(weight).fill(move));
}
