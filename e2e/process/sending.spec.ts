import { expect, signInVisitor, test } from '../support/index.ts';

test('a server that is killed in the middle of sending loses no alert', async ({ site, server, mail }) => {
  const names = Array.from({ length: 60 }, (_, index) => `Guest ${index}`);
  await Promise.all(names.map((name) => signInVisitor(site, name)));
  await mail.waitFor();
  await server.kill();
  await server.start();

  await expect.poll(() => site.api.get('messaging')).toMatchObject({ queued: 0, failed: 0 });
  // What was on its way may come twice, but then under one Message-ID, which mail programs show once.
  expect(new Set(mail.messages.map(({ subject }) => subject)).size).toBe(names.length);
  expect(new Set(mail.messages.map(({ messageId }) => messageId)).size).toBe(names.length);
  expect(server.sms()).toHaveLength(names.length);
});
