import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent in `inbox`. */
export async function startMailCatcher({ port = 0, onMail, refusalFor } = {}) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      const responseCode = refusalFor?.(address);
      done(responseCode && Object.assign(new Error('Refused'), { responseCode }));
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject, text }) => {
        const mail = { to: session.envelope.rcptTo.map(({ address }) => address), subject, text };
        inbox.push(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    inbox,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
