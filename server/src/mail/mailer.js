import { MINUTE, SECOND } from '@punchline/rules/time';
import nodemailer from 'nodemailer';

// The library would wait ten minutes on a silent server, and the rest of the queue with it.
const TIMEOUTS = { connectionTimeout: 15 * SECOND, socketTimeout: MINUTE };

/** `send({ to, subject, text, signal })` makes one attempt. Without a mail server there is no mailer. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({ url: smtpUrl, ...TIMEOUTS }, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}
