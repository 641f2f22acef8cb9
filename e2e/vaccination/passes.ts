import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { makeIssuer } from '../../packages/core/src/testing/issuers.ts';
import { PASS_MARKS } from '../../packages/core/src/testing/passes.ts';
import { dayAt } from '../invitations/invite.ts';
import { storedText } from '../kiosk/door.ts';
import { expect, type Site } from '../support/index.ts';

export { divocPass, euPass, healthCard, icaoSeal } from '../../packages/core/src/testing/passes.ts';

export const ministry = makeIssuer('ministry');
export const stranger = makeIssuer('stranger');
export const MESSAGE = 'Please book a video call instead.';
export const STAFF = 'Please see a member of staff';

export const dosed = (site: Site, daysAgo: number, name: object = {}) => ({
  doses: [dayAt(site, -daysAgo)],
  ...name,
});

export const requirePass = ({ api, visitorType }: Site, more: object = {}) =>
  api.patch(`visitor-types/${visitorType.id}`, {
    vaccCheck: true,
    vaccToleranceDays: 180,
    vaccMessage: MESSAGE,
    ...more,
  });

/** Records all that a page sends and logs from now on, to be searched along with all that is stored anywhere. */
export function watchForLeaks(page: Page, server: { dataDir: string; output: string }) {
  const sent: string[] = [];
  page.context().on('request', (request) => {
    sent.push(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`);
  });
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(String(payload))));
  page.on('console', (message) => sent.push(message.text()));

  /** `present` must be found in what was sent and stored, to show that the search sees it. */
  return async function expectNoTrace(traces: string[], present: string) {
    const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'));
    const places = {
      requests: sent.join(),
      data: files.join(),
      browser: (await storedText(page)) + (await page.evaluate(() => JSON.stringify({ ...sessionStorage }))),
    };
    const secrets = [
      ...Object.values(PASS_MARKS),
      'HC1:',
      'shc:/',
      'icao.vacc',
      'certificate.json',
      ...traces,
    ];
    for (const [place, text] of Object.entries({ ...places, log: server.output }))
      expect(
        secrets.filter((secret) => text.toLowerCase().includes(secret.toLowerCase())),
        place,
      ).toEqual([]);
    for (const [place, text] of Object.entries(places)) expect(text.includes(present), place).toBe(true);
  };
}
