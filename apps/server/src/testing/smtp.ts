import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `refuseWith` to a reply code to have it turn recipients down. */
export async function testSmtp(t) {
  const smtp = { url: '', messages: [], refuseWith: 0 };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(
        smtp.refuseWith ? Object.assign(new Error('Not now'), { responseCode: smtp.refuseWith }) : undefined,
      ),
    onData(stream, _session, done) {
      simpleParser(stream).then((message) => {
        smtp.messages.push(message);
        done();
      }, done);
    },
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  t.after(() => new Promise<void>((resolve) => server.close(resolve)));
  return smtp;
}
