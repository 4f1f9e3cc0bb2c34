import nodemailer from 'nodemailer';

/** `send({ to, subject, text })` makes one attempt. Without a mail server there is no mailer. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport(smtpUrl, { from: mailFrom });
  return { send: (message) => transport.sendMail(message) };
}
