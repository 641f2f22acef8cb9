import assert from 'node:assert/strict';
import { test } from 'node:test';
import { command } from '../testing/backups.ts';
import { clientOf, testServer } from '../testing/server.ts';

test('an account is made, and its password reset, beside the running server', async (t) => {
  const server = await testServer(t);
  const email = 'olive@example.com';
  const logIn = (password) => clientOf(server).post('/auth/login', { email, password });
  const made = await command(server.ctx.settings, [
    'create-account',
    '--company',
    'Quay',
    '--name',
    'Olive',
    '--email',
    email,
  ]);
  const { token } = await logIn(/Password: (\S+)/.exec(made.output)[1]);

  const reset = ['reset-password', '--clear-two-step', '--password-stdin', '--email'];
  const unknown = await command(server.ctx.settings, [...reset, 'nobody@example.com'], 'a piped password\n');
  assert.deepEqual([unknown.failed, /No active user/.test(unknown.output)], [true, true]);
  assert.doesNotMatch(
    (await command(server.ctx.settings, [...reset, email], 'a piped password\n')).output,
    /piped/,
  );
  await clientOf(server, token).refused(401, 'GET', '/me');
  await logIn('a piped password');
});
