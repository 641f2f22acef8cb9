import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, testServer } from '../testing/server.ts';

function command(server, args, input = ''): Promise<{ failed: boolean; output: string }> {
  const env = { VISITOR_SIGN_DATA: server.dataFolder, DATABASE_URL: server.ctx.settings.databaseUrl };
  return new Promise((resolve) => {
    execFile(process.execPath, [join(import.meta.dirname, 'main.ts'), ...args], { env }, (error, out, err) =>
      resolve({ failed: Boolean(error), output: out + err }),
    ).stdin.end(input);
  });
}

test('an account is made, and its password reset, beside the running server', async (t) => {
  const server = await testServer(t);
  const email = 'olive@example.com';
  const logIn = (password) => clientOf(server).post('/auth/login', { email, password });
  const made = await command(server, [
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
  const unknown = await command(server, [...reset, 'nobody@example.com'], 'a piped password\n');
  assert.deepEqual([unknown.failed, /No active user/.test(unknown.output)], [true, true]);
  assert.doesNotMatch((await command(server, [...reset, email], 'a piped password\n')).output, /piped/);
  await clientOf(server, token).refused(401, 'GET', '/me');
  await logIn('a piped password');
});
