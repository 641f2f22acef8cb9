import dns from 'node:dns';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { eventually } from './server.ts';
import { testSite } from './site.ts';
import { testSmtp } from './smtp.ts';

export const ALLOW_LOOPBACK = { VISITOR_SIGN_WEBHOOK_NETWORKS: '127.0.0.1/32' };

/** Makes every name resolve to loopback, so that nothing can leave the machine. */
export const stubResolver = (t) =>
  t.mock.method(dns.promises, 'lookup', async () => [{ address: '127.0.0.1', family: 4 }]);

/** A web server on loopback that keeps what it is sent. Set `answer` to have it do anything but say "ok". */
export async function testReceiver(t) {
  const receiver = { url: '', port: 0, requests: [], answer: (response): unknown => response.end('ok') };
  const server = createServer(async (request, response) => {
    receiver.requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    receiver.answer(response);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  receiver.port = server.address().port;
  receiver.url = `http://127.0.0.1:${receiver.port}`;
  t.after(() => server.close().closeAllConnections());
  return receiver;
}

/** A site whose e-mail reaches a real SMTP server. `mailTo` waits for a matching one. */
export async function siteWithMail(t, { env = {}, ...options }: any = {}) {
  const smtp = await testSmtp(t);
  const site = await testSite(t, { env: { SMTP_URL: smtp.url, ...env }, ...options });
  return {
    ...site,
    smtp,
    mail: (index) => eventually(() => smtp.messages[index]),
    mailTo: (address, subject = /./) =>
      eventually(() => smtp.messages.find((mail) => mail.to.text === address && subject.test(mail.subject))),
  };
}

/** Waits for a notification that has all of these values. */
export const notificationWith = (api, wanted) =>
  eventually(async () =>
    (await api.list('notifications')).find((row) =>
      Object.entries(wanted).every(([key, value]) => row[key] === value),
    ),
  );

/** Starts an SMTP server of these options on loopback, and gives its port. */
export async function listenSmtp(t, options) {
  const quick = { disableReverseLookup: true, closeTimeout: 100, allowInsecureAuth: true };
  const server = new SMTPServer({ disabledCommands: ['STARTTLS'], ...quick, ...options });
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  t.after(() => new Promise<void>((resolve) => server.close(resolve)));
  return server.server.address().port;
}
