import { randomUUID } from 'node:crypto';
import { BUILT_IN_TEMPLATES, type EmergencyDetail } from '@visitor-sign/core/emergency';
import { DAY, instantOf, localDay, localTime, MINUTE, zoneOffsets } from '@visitor-sign/core/time';
import type { Api } from '../../harness/api.ts';
import { pairKiosk } from '../../harness/site.ts';
import type { Workplace } from '../arrivals.ts';
import { exitPlan } from '../pictures/safety.ts';
import { sendFacts } from '../replay.ts';
import { uploadDrawing } from '../upload.ts';

const WEDNESDAY = 3;
const LENGTH = 9 * MINUTE;

/** Prepares the building for an emergency, and records last Wednesday's drill, held on a tablet with no network. */
export async function seedDrill(api: Api, { building, frontDoor, hosts }: Workplace) {
  const buildingId = building.id;
  await api.patch(`buildings/${buildingId}`, {
    assemblyPoint: 'the quayside, by the crane',
    exitDiagramUrl: await uploadDrawing(api, exitPlan),
    emergencyTemplates: [{ name: 'Gas leak', message: 'Gas leak. Leave now. Do not touch any switch.' }],
  });

  const zone = zoneOffsets(building.timezone);
  const daysAgo = (localTime(zone, Date.now()).day() + 7 - WEDNESDAY) % 7 || 7;
  const startedAt = instantOf(zone, localDay(zone, Date.now() - daysAgo * DAY)) + 11 * 60 * MINUTE;
  const kiosk = await pairKiosk(api, frontDoor.id);
  const emergencyId = randomUUID();
  const made = { buildingId, emergencyId, byUserId: hosts[0]?.id };

  const ending = { kind: 'emergencyEnd', offline: true, seen: 0, drill: true };
  const end = { ...made, ...ending, id: randomUUID(), seq: 1000, at: startedAt + LENGTH };
  const start = { kind: 'emergencyStart', message: BUILT_IN_TEMPLATES[0]?.message, drill: true, end };
  await sendFacts(kiosk, [{ ...made, ...start, id: emergencyId, seq: 0, at: startedAt }]);
  const { people } = await api.get<EmergencyDetail>(`emergencies/${emergencyId}`);
  await sendFacts(
    kiosk,
    people.map(({ id: personId, unseenOut }, index) => ({
      ...made,
      kind: 'rollCallMark',
      id: randomUUID(),
      seq: index + 1,
      at: startedAt + Math.round((LENGTH * (index + 1)) / (people.length + 1)),
      personId,
      state: unseenOut ? 'left' : 'safe',
      replaces: [],
    })),
  );
  await kiosk.delete('/device');
}
