import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { test } from 'node:test';
import snmp from 'net-snmp';
import { brotherFault } from './brother.ts';
import { brotherStatusIn, brotherStatusRequest } from './brother-snmp.ts';

async function freePort() {
  const probe = createSocket('udp4').bind(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function askAgent(block: Buffer | null) {
  const port = await freePort();
  const agent = snmp.createAgent({ port, address: '127.0.0.1' }, () => {});
  agent.getAuthorizer().addCommunity('public');
  if (block) {
    agent.registerProvider({
      name: 'status',
      type: snmp.MibProviderType.Scalar,
      oid: '1.3.6.1.4.1.2435.3.3.9.1.6.1',
      scalarType: snmp.ObjectType.OctetString,
      maxAccess: snmp.MaxAccess['read-only'],
    });
    agent.getMib().setScalarValue('status', block);
  }
  const [listening] = Object.values(agent.listener.sockets);
  await once(listening, 'listening');
  const socket = createSocket('udp4');
  socket.send(brotherStatusRequest(), port, '127.0.0.1');
  const [answer] = await once(socket, 'message');
  socket.close();
  agent.close();
  return brotherFault(brotherStatusIn(answer));
}

test('an SNMP agent understands the request, and its answer gives the fault', async () => {
  const empty = Buffer.alloc(32);
  empty.set([0x80, 0x20, 0x42]);
  empty[8] = 0x01;
  assert.equal(await askAgent(empty), 'paperOut');
});

test('an agent that has no status block, or no answer at all, is no fault', async () => {
  assert.equal(await askAgent(null), null);
  assert.equal(brotherFault(brotherStatusIn(new Uint8Array())), null);
});
