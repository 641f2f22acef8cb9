import type { Api } from '../harness/api.ts';
import { seededRandom } from './random.ts';
import { seedAgreements } from './seeds/agreements.ts';
import { seedAlerts } from './seeds/alerts.ts';
import { seedBranding } from './seeds/branding.ts';
import { type Place, seedBuildings } from './seeds/buildings.ts';
import { seedDrill } from './seeds/drill.ts';
import { seedFields } from './seeds/fields.ts';
import { seedHistory } from './seeds/history.ts';
import { seedInvitations } from './seeds/invitations.ts';
import { seedLoginStates } from './seeds/logins.ts';
import { seedOnSite } from './seeds/on-site.ts';
import { seedPosters } from './seeds/posters.ts';
import { seedPrivacy } from './seeds/privacy.ts';
import { seedStaffFile } from './seeds/staff-file.ts';
import { seedHosts, seedLogins } from './seeds/users.ts';
import { seedVaccination } from './seeds/vaccination.ts';
import { seedVisitorTypes } from './seeds/visitor-types.ts';
import { HELD_VISITOR, seedWatchlist, VIP_VISITOR } from './seeds/watchlist.ts';

/** Fills an empty account through its API. A feature adds a file under seeds/ and a line here. */
export async function seedDemo(api: Api, startAlerts: () => void) {
  const random = seededRandom(2027);
  await seedBranding(api);
  await seedPrivacy(api);
  const buildings = await seedBuildings(api);
  const fields = await seedFields(api);
  const agreements = await seedAgreements(api);

  async function furnish(place: Place, firstHost: number, lastHost?: number) {
    const hosts = await seedHosts(api, place, firstHost, lastHost);
    const types = await seedVisitorTypes(api, place, fields, agreements);
    const workplace = { ...place, hosts, types, fields, agreements };
    await seedHistory(api, workplace, random);
    return workplace;
  }
  const [office, works] = await Promise.all([furnish(buildings.office, 0, 36), furnish(buildings.works, 36)]);
  await seedDrill(api, office);
  startAlerts();

  const [, , employee] = await seedLogins(api);
  await seedStaffFile(api);
  await seedLoginStates(api);
  await seedWatchlist(api);
  await seedVaccination(api, office);
  await seedOnSite(api, works, random, { firstNumber: 1010, guests: ['Zofia Wróbel'] });
  await seedOnSite(api, office, random, { firstNumber: 1000, guests: [VIP_VISITOR], held: HELD_VISITOR });
  await seedInvitations(api, office, employee);
  await seedAlerts(api, office.hosts);
  return { lobby: office.frontDoor, poster: await seedPosters(api, office, works) };
}
