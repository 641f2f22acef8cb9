import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { muchSeen, ZOFIA, ZOFIA_TERMS } from './testing/much-seen.ts';
import { clientOf } from './testing/server.ts';
import { listen, PASSWORD } from './testing/site.ts';

test('the most verbose log of the main flows and their failures is JSON, and names no person, address or token', async (t) => {
  let output = '';
  t.mock.method(process.stderr, 'write', (text) => {
    output += text;
    return true;
  });
  const site = await muchSeen(t, { VISITOR_SIGN_LOG: 'debug' });
  const { server, api, kiosk, pass, given } = site;
  const nobody = clientOf(server);
  await listen(t, server, api.token);
  await nobody.post('/auth/login', { email: 'olive@example.com', password: PASSWORD });
  await nobody.refused(401, 'POST', '/auth/login', { email: ZOFIA.email, password: 'a wrong password' });
  await api.get(`visits?q=${ZOFIA.company}`);
  await api.get(`people/${site.personId}/export`);
  await api.refused(400, 'POST', 'visits', { person: ZOFIA });
  for (const path of [`/s/${pass.api.token}`, `/accounts/${ZOFIA.email}`, `/%zz${ZOFIA.phone}`])
    await nobody.send('GET', path);
  await listen(t, { url: `${server.url}/v/${kiosk.token}` }, api.token);
  await new Promise((done) =>
    connect(new URL(server.url).port, '127.0.0.1')
      .on('close', done)
      .resume()
      .end(`${ZOFIA.name} ${api.token}\r\n\r\n`),
  );

  // The database, the disk and a library each fail in words that quote her.
  const rule =
    server.ctx.db.engine === 'sqlite'
      ? sql`create trigger broken before insert on people begin select raise(abort, 'No ' || new.name); end`
      : sql`alter table people add constraint broken check (cast(name as integer) > 0) not valid`;
  await server.ctx.db.write((tx) => rule.execute(tx.sql));
  const twin = { ...ZOFIA, email: 'twin@kestrel.example', phone: undefined };
  await api.refused(500, 'POST', 'visits', site.visitBody(twin, given));
  await kiosk.sync([kiosk.fact('signIn', { arrival: site.arrival(twin, given) })]);
  await rm(join(server.dataFolder, 'files'), { recursive: true });
  await writeFile(join(server.dataFolder, 'files'), '');
  await api.refused(500, 'POST', 'visits', site.visitBody(twin, given));
  const error = new Error(`${ZOFIA.name}\n    at ${ZOFIA.company} (${ZOFIA.email})`, {
    cause: new Error(api.token),
  });
  server.ctx.log.error(error);
  server.ctx.log.error({ err: error, person: ZOFIA, to: ZOFIA.email }, error.message);
  server.ctx.log.warn(`Reply was already sent in "/i/${pass.api.token}"`);
  await server.stop();

  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  for (const msg of ['Request', 'Request failed', 'Fact not applied', 'Stopped'])
    assert.ok(
      lines.some((line) => line.msg === msg),
      msg,
    );
  const { error: failure, route } = lines.find(({ msg }) => msg === 'Request failed');
  assert.equal(route, '/accounts/:accountId/visits');
  assert.ok(failure.code && failure.stack.length > 0);
  const secrets = [api.token, kiosk.token, pass.api.token, 'eyJ', PASSWORD, 'a wrong password', '127.0.0.1'];
  const terms = [...ZOFIA_TERMS, 'Olive', 'Hana', 'Pinto', 'Crowd', 'example.com', '7700900', ...secrets];
  assert.deepEqual(
    terms.filter((term) => output.toLowerCase().includes(term.toLowerCase())),
    [],
  );
});
