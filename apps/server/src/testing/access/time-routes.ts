// Times a good request to every route for bench/routes.bench.ts: time-routes.ts VISITS STAFF
import { sql as raw } from 'kysely';
import { median, timed } from '../../../../../bench/support/figure.ts';
import { staffFile } from '../../../../../bench/support/staff.ts';
import { yearOfVisits } from '../../../../../bench/support/year.ts';
import { furnishedSite } from './furnished-site.ts';
import { goodRequest } from './requests.ts';
import { ANYONE, COSTLY, LINK, RULES } from './rules.ts';
import { send } from './send.ts';

const ROUNDS = 3;
/** The socket, files whose cost is that of their rows, and a route that ends its caller, have other measures. */
const isLeftOut = (route) => COSTLY.test(route) || ['GET /live', 'DELETE /device'].includes(route);

const [visits, staff] = process.argv.slice(2).map(Number);
const cleanUps = [];
const site = await furnishedSite({ after: (cleanUp) => cleanUps.push(cleanUp) });
const owner = await site.asOwner();
const statement = await yearOfVisits({ api: { post: owner.post, session: owner } }, visits);
await site.server.ctx.db.write(({ sql }) => raw.raw(statement).execute(sql));
await owner.post('users/import', staffFile(staff, 'Sales'));
await owner.get('visit-count');

const times = {};
for (const [route, { who, statuses }] of RULES) {
  if (isLeftOut(route)) continue;
  const caller = who === ANYONE || who === LINK ? 'nobody' : who.includes('owner') ? 'owner' : who[0];
  const samples = [];
  while (samples.length < ROUNDS) {
    const request = await goodRequest(site, route);
    const token = await site.tokenOf(caller);
    samples.push(
      await timed(async () => {
        const { status, text } = await send(site.server, token, request);
        if (!(statuses?.includes(status) ?? status < 300)) throw new Error(`${route}: ${status} ${text}`);
      }),
    );
  }
  times[route] = median(samples);
}
for (const cleanUp of cleanUps) await cleanUp();
console.log(JSON.stringify({ times }));
