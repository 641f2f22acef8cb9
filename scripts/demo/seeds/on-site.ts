import { instantOf, localDay, MINUTE, zoneOffsets } from '@visitor-sign/core/time';
import type { ArrivalInput } from '@visitor-sign/core/visits';
import sharp from 'sharp';
import type { Api } from '../../harness/api.ts';
import { arrivalsAt, type Workplace } from '../arrivals.ts';
import { nameOf } from '../people.ts';
import { portrait } from '../pictures/portrait.ts';
import type { Random } from '../random.ts';
import { replayStays } from '../replay.ts';

async function withPhoto(arrival: ArrivalInput, face: number): Promise<ArrivalInput> {
  const photo = await sharp(Buffer.from(portrait(face)))
    .jpeg()
    .toBuffer();
  return { ...arrival, photo: photo.toString('base64') };
}

/** The people who are inside when the demo starts, at whatever hour that is. */
export async function seedOnSite(api: Api, place: Workplace, random: Random, extra: Extra) {
  const { guest, contractor, interview } = arrivalsAt(place, random);
  const zone = zoneOffsets(place.building.timezone);
  const now = Date.now();
  // Anyone from before midnight would have been signed out already.
  const midnight = instantOf(zone, localDay(zone, now));
  const since = (minutes: number) => (arrival: ArrivalInput) => ({
    arrival,
    inAt: Math.round(random.between(Math.max(midnight, now - minutes * MINUTE), now)),
  });
  const { firstNumber: first, guests, held } = extra;

  await replayStays(api, place.sideDoor.id, [
    since(240)(await withPhoto(contractor(nameOf(first)), first)),
    since(240)(await withPhoto(contractor(nameOf(first + 1)), first + 1)),
  ]);
  await replayStays(api, place.frontDoor.id, [
    ...place.hosts.slice(0, 3).map(({ id }) => since(240)({ employeeUserId: id })),
    ...[nameOf(first + 2), nameOf(first + 3), ...guests].map(guest).map(since(120)),
    since(45)(await withPhoto(interview(nameOf(first + 4)), first + 4)),
    ...(held ? [since(2)({ ...(await withPhoto(contractor(held), 3)), outcome: 'held' })] : []),
  ]);
}

type Extra = {
  /** Where this building's share of the invented names starts. */
  firstNumber: number;
  guests: string[];
  held?: string;
};
