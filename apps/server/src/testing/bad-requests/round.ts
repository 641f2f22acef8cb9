import { fact } from '@visitor-sign/core/kiosks';
import * as z from 'zod';
import { furnishedSite } from '../access/furnished-site.ts';
import { runningEmergency } from '../access/records.ts';
import { goodRequest, pathOf } from '../access/requests.ts';
import { COSTLY, RULES } from '../access/rules.ts';
import { send } from '../access/send.ts';
import { clientOf } from '../server.ts';
import { createWorld } from '../simulation/world.ts';
import { createGenerator } from './generator.ts';

const LANES = 4;
const schemaIn = (part) => part?.content?.['application/json']?.schema;

/** The document leaves two kinds of body open: a change takes its record's fields, and a sync holds facts. */
function bodySchemaOf({ requestBody, responses }) {
  const schema = schemaIn(requestBody);
  if (schema?.propertyNames) return schemaIn(responses[200]);
  if (!schema?.properties?.facts) return schema;
  const facts = { type: 'array', items: z.toJSONSchema(fact, { io: 'input', unrepresentable: 'any' }) };
  return { ...schema, properties: { ...schema.properties, facts } };
}

async function operationsOf(server) {
  const { paths } = await clientOf(server).get('/openapi.json');
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const inQuery = (operation.parameters ?? []).filter((parameter) => parameter.in === 'query');
      const properties = Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema]));
      const schemas = { body: bodySchemaOf(operation), query: inQuery.length > 0 && { properties } };
      const pattern = path.replace('/accounts/{accountId}', '~').replace(/\{(\w+)\}/g, ':$1');
      const fields = Object.keys({ ...schemas.body?.properties, ...properties }).length;
      const route = `${method.toUpperCase()} ${pattern}`;
      const weight = COSTLY.test(route) ? 0.4 : 1 + Math.min(fields, 12) * (/sync$/.test(path) ? 4 : 1);
      return { route, schemas, weight };
    }),
  );
  // Reads come after writes, so that they meet whatever was stored. Unpairing leaves the kiosk with no credential.
  const turnOf = ({ route }) => (route === 'DELETE /device' ? 2 : route.startsWith('GET') ? 1 : 0);
  return operations.sort((a, b) => turnOf(a) - turnOf(b));
}

/** Sends at least `count` bad requests, over every operation of a new server, as callers who are let in. */
export async function playRound(t, seed: number, count: number) {
  const site = await furnishedSite(t);
  const { server } = site;
  const outcome = { statuses: {}, slowestMs: 0, faults: [] };
  server.ctx.log.error = (details, message = details) => {
    if (details.err?.status !== 503)
      outcome.faults.push(`Logged "${message}": ${details.err?.stack?.slice(0, 500)}`);
  };

  await runningEmergency(site);
  const { building, entryPoint, visitorType, field, agreement, visit, users, other, invited } = site;
  const real = [
    building,
    entryPoint,
    visitorType,
    field,
    agreement,
    visit,
    users.host,
    invited.invitation,
    other.host,
  ];
  const { random } = createWorld(seed);
  const badRequest = createGenerator(
    random,
    real.map(({ id }) => id),
    site.fence,
  );

  async function attempt(caller, request) {
    const start = performance.now();
    const { status, text } = await send(server, await site.tokenOf(caller), request).catch((error) => ({
      status: 'no answer',
      text: error.message,
    }));
    outcome.slowestMs = Math.max(outcome.slowestMs, performance.now() - start);
    outcome.statuses[status] = (outcome.statuses[status] ?? 0) + 1;
    if (status < 500 || text.includes('speech_unavailable')) return;
    const sent = JSON.stringify([request.query, request.headers, request.body]).slice(0, 600);
    outcome.faults.push(
      `${request.method} ${pathOf(request).slice(0, 200)} as ${caller}: ${status} ${text.slice(0, 40)} for ${sent}`,
    );
  }

  const operations = await operationsOf(server);
  const share = count / operations.reduce((sum, { weight }) => sum + weight, 0);
  // Made before anything is spoilt, and so before a setting can stand in their way.
  const first = new Map();
  for (const { route } of operations) first.set(route, await goodRequest(site, route));
  for (const { route, schemas, weight } of operations) {
    const { who } = RULES.get(route);
    const callers = Array.isArray(who) ? who.filter((caller) => !/^(annex|other)/.test(caller)) : ['nobody'];
    let good = first.get(route);
    for (let left = Math.ceil(weight * share); left > 0; left -= LANES) {
      const requests = Array.from({ length: Math.min(left, LANES) }, () => badRequest(good, schemas));
      await Promise.all(
        requests.map((request) => attempt(callers[Math.floor(random() * callers.length)], request)),
      );
      // A name or an id that is used up would stop every later request at the same check.
      if (route.startsWith('POST') && !route.includes('/:') && !route.includes('/auth/'))
        good = await goodRequest(site, route).catch(() => good);
    }
  }
  return outcome;
}
