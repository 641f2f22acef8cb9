import assert from 'node:assert/strict';
import { MINUTE } from '@visitor-sign/core/time';
import { type Backend, startBackend } from './backend.ts';
import { checkDoors } from './door-checks.ts';
import { movesFor, wrongClock } from './moves.ts';
import { checkRollCalls, checkScreens } from './roll-call-checks.ts';
import { openSite, type Site } from './site.ts';
import { createWorld } from './world.ts';

/** A new database now and then keeps each schedule as quick as the first. */
const SCHEDULES_PER_SERVER = 50;

async function storm(site: Site) {
  const { world } = site;
  for (const device of site.devices) {
    device.clockError = world.chance(0.3) ? wrongClock(site) : 0;
    world.tell(`${device.name}'s clock is ${device.clockError} ms out`);
    device.start();
  }
  await world.pass(2000);
  const moves = movesFor(site);
  for (let left = world.between(10, 45); left > 0; left--) {
    await world.pick(moves)(site);
    await world.pass(world.chance(0.1) ? world.between(0, 2 * MINUTE) : world.between(1, 4000));
    checkScreens(site);
  }
}

async function calm({ world, backend, devices }: Site) {
  world.tell('all is mended');
  world.storm = false;
  for (const device of devices) {
    // A device that was connected all along must come right without the help of a new snapshot.
    if (!device.line.up) device.line.set(true);
    device.start();
  }
  await world.pass(3 * MINUTE);
  await backend.signOutOverdue(world);
  await world.pass(3000);
  for (const { name, storage } of devices) {
    const left = (await storage.entriesAfter(0)).map(({ kind, id, refusal }) => [kind, id, refusal?.message]);
    assert.deepEqual(left, [], `${name} still holds writes`);
  }
}

async function play(backend: Backend, seed: number) {
  const site = await openSite(createWorld(seed), backend);
  try {
    await storm(site);
    await calm(site);
    assert.ifError(backend.faults.splice(0)[0]);
    await checkRollCalls(site, await checkDoors(site));
    return site.deeds.length;
  } catch (cause: any) {
    throw new Error(`${site.world.story.join('\n')}\n\nSeed ${seed} fails: ${cause.message}`, { cause });
  } finally {
    for (const { line } of site.devices) line.close();
  }
}

/** Plays the schedules with these seeds, and throws the story of the first that fails. Counts their facts. */
export async function simulate(firstSeed: number, count: number): Promise<number> {
  let facts = 0;
  for (let done = 0; done < count; ) {
    await using cleanUp = new AsyncDisposableStack();
    const backend = await startBackend({ after: (close) => cleanUp.defer(close) });
    const until = Math.min(count, done + SCHEDULES_PER_SERVER);
    for (; done < until; done++) facts += await play(backend, firstSeed + done);
  }
  return facts;
}
