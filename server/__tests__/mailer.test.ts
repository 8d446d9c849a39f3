import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../src/mail/mailer';

test.each([
  ['5.1.1 User unknown', 'recipient_refused'],
  ['5.7.1 Relay access denied', 'mail_unavailable'],
  ['5.1.8 Sender address rejected', 'mail_unavailable'],
])('reports the refusal "550 %s" as %s', async (message, expectedCode) => {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(message), { responseCode: 550 })),
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${server.address().port}`, {
    name: 'Council',
    address: 'cycling@example.org',
  });
  const delivery = mailer
    .sendMail({ to: 'robin@example.org', subject: 'Prize', text: 'Prize' })
    .finally(() => server.close());
  await expect(delivery).rejects.toMatchObject({ code: expectedCode });
});
