import { devicePrinters, printerState } from '@/testing/native/tcp';
import { sendTo } from './printer-ports';

const address = { host: 'badges.test', port: 9100 };
const job = Uint8Array.of(1, 2, 3);
const noRoll = Object.assign(Array(32).fill(0), { 0: 0x80, 1: 0x20, 2: 0x42, 8: 0x01 });

let jobs: Buffer[];

beforeEach(() => {
  jobs = [];
  devicePrinters.set('badges.test:9100', jobs);
  Object.assign(printerState, { hung: false, block: [] });
});

test.each([
  ['paperOut', { block: noRoll }],
  ['stalled', { hung: true }],
])('a Brother that cannot print is reported as %s, and is left with no job', async (fault, state) => {
  Object.assign(printerState, state);
  expect(await sendTo(address, 'ql-820nwb', job)).toEqual({ status: 'failed', fault });
  expect(jobs).toEqual([]);
});

test('a Brother with SNMP turned off still prints', async () => {
  expect(await sendTo(address, 'ql-820nwb', job)).toEqual({ status: 'sent', fault: null });
  expect(jobs).toEqual([Buffer.from(job)]);
});

test('a receipt printer gets its job over the socket, and one that is off is reported', async () => {
  expect(await sendTo(address, 'escpos', job)).toEqual({ status: 'sent', fault: null });
  expect(jobs[0].subarray(-3)).toEqual(Buffer.from(job));
  devicePrinters.clear();
  expect(await sendTo(address, 'escpos', job)).toEqual({ status: 'failed', fault: 'unreachable' });
});
