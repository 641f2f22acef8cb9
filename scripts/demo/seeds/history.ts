import { addDays, HOUR, instantOf, localDay, zoneOffsets } from '@visitor-sign/core/time';
import type { Api } from '../../harness/api.ts';
import { arrivalsAt, type Workplace } from '../arrivals.ts';
import { nameOf } from '../people.ts';
import type { Random } from '../random.ts';
import { replayStays, type Stay } from '../replay.ts';

export const DAYS = 120;
/** How busy each day is, from Sunday. */
const WEEK = [0, 0.8, 1.1, 1.2, 1.1, 0.6, 0.1];
/** Meetings start on these hours, the first most often. */
const MEETING_HOURS = [10, 14, 9, 11, 9.5, 15, 13.5, 10.5, 16, 12];

/** The stays of one day that starts at `midnight`, at the front door and at the side door. */
function oneDay(place: Workplace, random: Random, midnight: number, busyness: number) {
  const arrivals = arrivalsAt(place, random);
  const stay = (arrival: Stay['arrival'], hour: number, hours?: number): Stay => {
    const inAt = Math.round(midnight + hour * HOUR);
    return { arrival, inAt, outAt: hours && Math.round(inAt + hours * HOUR) };
  };
  // Low numbers come up most, which makes some people regulars. Nobody comes twice in a day.
  const people = (usual: number, first: number, count: number) => {
    const numbers = Array.from({ length: count }, (_, index) => first + index);
    const length = Math.round(usual * busyness * random.between(0.6, 1.4));
    return [...new Set(Array.from({ length }, () => nameOf(random.pick(numbers, 2))))];
  };
  const beforeAMeeting = () => random.pick(MEETING_HOURS, 1.4) - random.between(0, 0.3);
  const delivery = { expressButtonId: place.types.delivery.id };
  return {
    front: [
      ...people(10, 0, 500).map((name) =>
        stay(arrivals.guest(name), beforeAMeeting(), random.between(0.7, 3)),
      ),
      ...people(1, 500, 400).map((name) =>
        stay(arrivals.interview(name), beforeAMeeting(), random.between(1, 2)),
      ),
    ],
    side: [
      ...people(3, 900, 40).map((name) =>
        stay(arrivals.contractor(name), random.between(7, 9), random.between(3, 9)),
      ),
      ...people(2, 940, 20).map(() => stay(delivery, random.between(9, 16))),
    ],
  };
}

/** Four months of finished visits, sent as tablets would send them. */
export async function seedHistory(api: Api, place: Workplace, random: Random) {
  const zone = zoneOffsets(place.building.timezone);
  const now = Date.now();
  const days = Array.from({ length: DAYS }, (_, index) => {
    const day = addDays(localDay(zone, now), index + 1 - DAYS);
    return oneDay(place, random, instantOf(zone, day), WEEK[new Date(day).getUTCDay()] ?? 0);
  });
  const isOver = ({ inAt, outAt }: Stay) => (outAt ?? inAt) < now;
  const front = days.flatMap((day) => day.front).filter(isOver);
  const side = days.flatMap((day) => day.side).filter(isOver);

  // Someone forgot to sign out, which leaves reception a visit to review.
  const forgetful = front.findLast(({ inAt }) => localDay(zone, inAt) < localDay(zone, now));
  if (forgetful) forgetful.outAt = undefined;

  await Promise.all([replayStays(api, place.frontDoor.id, front), replayStays(api, place.sideDoor.id, side)]);
}
