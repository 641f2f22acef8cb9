import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from '@visitor-sign/core/common';
import type { Notification } from '@visitor-sign/core/notifications';
import type { Visit } from '@visitor-sign/core/visits';
import type { MailSink } from '../../scripts/harness/mail-sink.ts';
import { pairKiosk, type Site, visitBody } from '../../scripts/harness/site.ts';
import { Tablet } from '../../scripts/harness/tablet.ts';
import { waitFor } from '../../scripts/harness/wait.ts';
import { addHosts, inTurn, newPerson } from './people.ts';

export const PATIENCE_MS = 120_000;

/** Signs people in at the desk and at kiosks, keeps its own list of them, and holds the server to it. */
export class Ledger implements Disposable {
  /** The visits that the server has said it holds. */
  readonly acknowledged = new Set<string>();
  /** Those for whom a tablet has shown Done. */
  readonly atKiosks = new Set<string>();
  readonly tablets: Tablet[] = [];
  readonly nextTablet = inTurn(this.tablets);
  readonly #site: Site;
  readonly #nextHost: () => string;

  private constructor(site: Site, hosts: string[]) {
    this.#site = site;
    this.#nextHost = inTurn(hosts);
  }

  static async open(site: Site, { kiosks, hosts }: { kiosks: number; hosts: number }) {
    const ledger = new Ledger(site, await addHosts(site, hosts));
    while (ledger.tablets.length < kiosks) {
      const tablet = new Tablet(await pairKiosk(site.api, site.entryPoint.id), site);
      tablet.onAcknowledged = (id) => ledger.atKiosks.has(id) && ledger.acknowledged.add(id);
      ledger.tablets.push(tablet);
    }
    return ledger;
  }

  /** Gives the status, which is 0 if no answer came, and the error's code. */
  async atDesk(fields: object = {}): Promise<{ status: number; code?: string }> {
    const id = randomUUID();
    const body = visitBody(this.#site, '', {
      id,
      person: newPerson(),
      hostUserId: this.#nextHost(),
      ...fields,
    });
    try {
      const response = await this.#site.api.send('POST', 'visits', body);
      if (response.ok) this.acknowledged.add(id);
      return { status: response.status, code: (await response.json()).code };
    } catch {
      return { status: 0 };
    }
  }

  async atKiosk(): Promise<string> {
    const id = await this.nextTablet().signIn(newPerson(), this.#nextHost());
    this.atKiosks.add(id);
    return id;
  }

  /** Keeps people coming both ways while `work` runs. */
  async underLoad<T>(
    { desks, pauseMs }: { desks: number; pauseMs: number },
    work: () => Promise<T>,
  ): Promise<T> {
    let over = false;
    const lanes = Array.from({ length: desks }, async () => {
      while (!over) await Promise.all([this.atDesk(), this.atKiosk(), sleep(pauseMs)]);
    });
    try {
      return await work();
    } finally {
      over = true;
      await Promise.all(lanes);
    }
  }

  tabletsUpToDate() {
    return waitFor(
      () => this.tablets.every((tablet) => tablet.isUpToDate) || undefined,
      () =>
        `every kiosk to catch up. Their queues: ${this.tablets.map(({ queue }) => queue.entries().length)}`,
      PATIENCE_MS,
    );
  }

  outboxEmpty() {
    const next = () => this.#site.api.get<Page<Notification>>('notifications?status=queued&limit=1');
    return waitFor(
      async () => (await next()).items.length === 0 || undefined,
      () => 'the outbox to empty',
      PATIENCE_MS,
    );
  }

  /** Throws unless every visit is stored once, each with one alert, and the mail server got every e-mail. */
  async audit(mail: MailSink) {
    const { api } = this.#site;
    await this.tabletsUpToDate();
    await this.outboxEmpty();
    const visits = await api.list<Visit>('visits');
    const stored = new Set(visits.map(({ id }) => id));
    assert.equal(stored.size, visits.length);
    assert.deepEqual([...this.acknowledged.union(this.atKiosks).difference(stored)], [], 'Visits were lost');

    const emails = (await api.list<Notification>('notifications')).filter(
      ({ channel, status }) => channel === 'email' && status !== 'withdrawn',
    );
    const unsent = emails.filter(({ id, status }) => status !== 'sent' || !mail.copies.has(id));
    assert.deepEqual(unsent, [], 'E-mails were lost');
    const alerts = Map.groupBy(
      emails.filter(({ kind }) => kind === 'arrival'),
      ({ visitId }) => visitId,
    );
    // This also covers a visit that was stored although its answer never came.
    assert.deepEqual(
      [...stored].filter((id) => alerts.get(id)?.length !== 1),
      [],
      'Not every visit has one alert',
    );
    return [
      { name: 'Visits acknowledged, none lost', value: this.acknowledged.size, unit: '' },
      { name: 'Stored whole, their answer cut off', value: stored.size - this.acknowledged.size, unit: '' },
      { name: 'E-mails queued, none lost', value: emails.length, unit: '' },
      { name: 'E-mails that arrived again', value: mail.repeats, unit: '' },
    ];
  }

  [Symbol.dispose]() {
    for (const tablet of this.tablets) tablet[Symbol.dispose]();
  }
}
