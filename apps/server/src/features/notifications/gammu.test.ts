import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE } from '@visitor-sign/core/time';
import { notificationWith } from '../../testing/outside.ts';
import { eventually } from '../../testing/server.ts';
import { testSite } from '../../testing/site.ts';

const skip = spawnSync('gammu-smsd', ['--version']).error && 'needs gammu-smsd';

/** The real daemon, with its dummy driver in place of a modem. */
async function startGammu(outbox) {
  const folder = await mkdtemp(join(tmpdir(), 'visitor-sign-gammu-'));
  for (const box of [1, 2, 3, 4, 5]) await mkdir(join(folder, 'sms', `${box}`), { recursive: true });
  for (const name of ['sms', 'sms-sent', 'sms-error', 'sms-inbox'])
    await mkdir(join(outbox, name), { recursive: true });
  const settings = `[gammu]
    model = dummy
    connection = none
    device = ${folder}
    [smsd]
    service = files
    outboxpath = ${outbox}/sms/
    sentsmspath = ${outbox}/sms-sent/
    errorsmspath = ${outbox}/sms-error/
    inboxpath = ${outbox}/sms-inbox/
    inboxformat = unicode
    outboxformat = unicode
    transmitformat = auto
    commtimeout = 1
    receivefrequency = 1
    loopsleep = 1
    logfile = ${folder}/log
    debuglevel = 1`;
  await writeFile(join(folder, 'rc'), `${settings.replaceAll(/^ +/gm, '')}\n`);
  const daemon = spawn('gammu-smsd', ['-c', join(folder, 'rc')], {
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    stdio: 'ignore',
  });
  return {
    log: () => readFile(join(folder, 'log'), 'utf8').catch(() => ''),
    async receive(from, text) {
      const hex = Buffer.from(text, 'utf16le').swap16().toString('hex');
      const lines = [
        '[SMSBackup000]',
        'SMSC = "+15550100000"',
        'PDU = Deliver',
        'DateTime = 20270111T090500',
        'State = UnRead',
        `Number = "${from}"`,
        'Coding = Unicode',
        'Folder = 1',
        `Text00 = ${hex}`,
      ];
      await writeFile(join(folder, 'incoming'), `${lines.join('\n')}\n`);
      await rename(join(folder, 'incoming'), join(folder, 'sms', '1', '1'));
    },
    async [Symbol.asyncDispose]() {
      if (daemon.kill('SIGKILL')) await once(daemon, 'close');
      await rm(folder, { recursive: true });
    },
  };
}

test("Gammu sends an alert through its modem, and the host's text back is their answer", {
  skip,
}, async (t) => {
  const { api, server, signIn, host } = await testSite(t);
  await using gammu = await startGammu(join(server.dataFolder, 'outbox'));
  const { id } = await signIn('Zoë', { hostUserId: host.id });
  await eventually(async () => {
    server.travel(0);
    return (await api.list('notifications?status=sent')).length === 1;
  }, 60_000);
  assert.match(await gammu.log(), /to "\+447700900123" with text "Zoë arrived at North Door/);

  await gammu.receive(host.phone, 'On my way');
  await eventually(async () => (await api.get(`visits/${id}`)).hostReply?.answer === 'onMyWay', 60_000);
  const left = (name) => readdir(join(server.dataFolder, 'outbox', name));
  await eventually(async () => (await left('sms-inbox')).length + (await left('sms-sent')).length === 0);
});

test('a text that Gammu moves to its error folder is tried again, and then fails', async (t) => {
  const { api, server, signIn, host } = await testSite(t);
  const errors = join(server.dataFolder, 'outbox', 'sms-error');
  await mkdir(errors, { recursive: true });
  await signIn('Jo', { hostUserId: host.id });
  for (const attempts of [1, 2, 3]) {
    await notificationWith(api, { channel: 'sms', status: 'waiting', attempts });
    const [{ path, name }] = await server.outbox('sms');
    await rename(path, join(errors, name));
    server.travel(0);
    await notificationWith(api, { channel: 'sms', status: attempts < 3 ? 'queued' : 'failed' });
    await eventually(async () => (await readdir(errors)).length === 0);
    server.travel(MINUTE);
  }
  assert.match((await notificationWith(api, { status: 'failed' })).error, /modem could not send/);
});
