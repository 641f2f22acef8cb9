import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { readAddress } from '@visitor-sign/core/printers';
import { sendJob } from '@visitor-sign/core/printing';
import { askBrother, mayBePrinter, printerPorts } from '../../adapters/printer.ts';
import { printingSite, startPrinterFor } from '../../testing/printing-site.ts';

const JOB = Buffer.from('<job>');
const send = (printer, model, more = {}) =>
  sendJob({ ...printerPorts(readAddress(printer.host)), ...more }, model, JOB);
const failed = (fault) => ({ status: 'failed', fault });

const hostStatus = ({ paperOut = 0, headUp = 0, left = 0 }) =>
  [`030,${paperOut},0,0610,000,0,0,0,000,0,0,0`, `001,0,${headUp},0,0,2,4,0,0000000${left},1,000`, '1234,0']
    .map((line) => `\x02${line}\x03\r\n`)
    .join('');

/** Answers each status question with the next of these, and then always with the last. */
async function answering(t, question, answers) {
  const printer = await startPrinterFor(t);
  printer.answer = (heard) =>
    heard.includes(question) ? (answers.length > 1 ? answers.shift() : answers[0]) : undefined;
  return printer;
}

describe('what printers say', { concurrency: true }, () => {
  test('a Zebra confirms a label once it has none left to print', async (t) => {
    const answers = [{}, { left: 1 }, { left: 1 }, {}].map(hostStatus);
    const printer = await answering(t, '~HS', answers);
    assert.deepEqual(await send(printer, 'zebra-203'), { status: 'printed', fault: null });
    assert.equal(answers.length, 1);
  });

  test('a Zebra that is open, runs out or stays silent is reported', async (t) => {
    const zebra = async (...states) => send(await answering(t, '~HS', states.map(hostStatus)), 'zebra-203');
    assert.deepEqual(await zebra({ headUp: 1 }), failed('coverOpen'));
    assert.deepEqual(await zebra({}, { paperOut: 1, left: 1 }), failed('paperOut'));
    assert.deepEqual(await send(await startPrinterFor(t), 'zebra-203'), failed('silent'));
  });

  test('a receipt printer is reported when empty, and otherwise only sent to, even if it says nothing', async (t) => {
    const receipt = async (...bytes) =>
      send(await answering(t, Buffer.of(0x10, 4, 1), [Buffer.from(bytes)]), 'escpos');
    assert.deepEqual(await receipt(0x1a, 0x32, 0x7e), failed('paperOut'));
    assert.deepEqual(await receipt(0x16, 0x12, 0x1e), { status: 'sent', fault: null });
    assert.deepEqual(await send(await startPrinterFor(t), 'escpos'), { status: 'sent', fault: null });
  });

  test('a Brother that says over SNMP that its roll has ended is sent nothing', async (t) => {
    const block = Buffer.alloc(32).fill(Buffer.of(0x80, 0x20, 0x42), 0, 3);
    const agent = createSocket('udp4').on('message', (request, from) => {
      // The request again as a response, with the block in place of its last two bytes, an empty value.
      const answer = Buffer.concat([request.subarray(0, -2), Buffer.of(4, 32), block]);
      const pdu = answer.indexOf('public') + 6;
      const list = pdu + 2 + (2 + answer[pdu + 3]) + 6;
      answer[pdu] = 0xa2;
      for (const length of [1, pdu + 1, list + 1, list + 3]) answer[length] += 32;
      agent.send(answer, from.port, from.address);
    });
    await once(agent.bind(0, '127.0.0.1'), 'listening');
    t.after(() => agent.close());
    const snmp = { askBrother: () => askBrother({ host: '127.0.0.1', port: agent.address().port }, 10_000) };
    const printer = await startPrinterFor(t);

    assert.deepEqual(await send(printer, 'ql-820nwb', snmp), { status: 'sent', fault: null });
    block[8] = 0x02;
    assert.deepEqual(await send(printer, 'ql-820nwb', snmp), failed('paperOut'));
    assert.equal(printer.jobs.length, 1);
  });
});

describe('printer addresses', { concurrency: true }, () => {
  test('link-local, multicast and unspecified addresses are no printer’s', () => {
    const allowed = (host) => mayBePrinter({ host, port: 9100 }, []);
    assert.deepEqual(
      ['169.254.7.7', '::ffff:169.254.7.7', 'fe80::1', '224.0.0.9', '0.0.0.0', '::'].filter(allowed),
      [],
    );
    assert.ok(['192.168.1.50', '10.0.0.7', '127.0.0.1', 'fd00::7', 'ql820.local'].every(allowed));
  });

  test('the server’s own port and its mail server’s are refused on entry, by any name', async (t) => {
    const mail = await startPrinterFor(t);
    const site = await printingSite(t, {}, { SMTP_URL: `smtp://${mail.host}` });
    const door = `entry-points/${site.entryPoint.id}`;
    const { port } = new URL(site.server.url);
    for (const host of [
      `127.0.0.1:${port}`,
      `localhost:${port}`,
      mail.host,
      `http://${site.printer.host}/`,
    ]) {
      assert.ok(
        (await site.api.refused(400, 'PATCH', door, { slipPrinterHost: host })).fields.slipPrinterHost,
        host,
      );
      const printer = { host, model: 'escpos', roll: '80' };
      assert.ok(
        (await site.api.refused(400, 'POST', `${door}/printer-test`, { printer })).fields['printer.host'],
        host,
      );
    }
    assert.equal(mail.connections, 0);
    assert.ok((await site.api.refused(400, 'PATCH', door, { printerRoll: '80' })).fields.printerRoll);
  });

  test('what another service answers is never passed on, and tries are limited', async (t) => {
    const site = await printingSite(t);
    site.printer.answer = () => 'private words '.repeat(5000);
    const path = `entry-points/${site.entryPoint.id}/printer-test`;
    const body = (model, roll) => ({ printer: { host: site.printer.host, model, roll }, ping: true });
    const job = await site.api.post(path, body('zebra-203', '4x3in'));
    assert.equal(job.fault, 'silent');
    assert.doesNotMatch(JSON.stringify(job), /private/);
    for (let tries = 1; tries < 20; tries++) await site.api.post(path, body('ql-810w', '62'));
    await site.api.refused(429, 'POST', path, body('ql-810w', '62'));
  });
});
