import nodemailer from 'nodemailer';

/**
 * @typedef {object} Mailer
 * @property {(mail: {to: string, subject: string, text: string, headers?: object}) => Promise} sendMail
 *   sends plain text only, so users' text is never interpreted as markup
 */

const SMTP_TIMEOUT_MS = 8000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Creates a Mailer that requires TLS unless the SMTP server is on the same machine. */
export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const url = new URL(smtpUrl);
  url.searchParams.set('requireTLS', String(!LOOPBACK_HOSTS.includes(url.hostname)));
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    sendMail: ({ to, subject, text, headers }) =>
      transport.sendMail({ from: mailFrom, to, subject, text, headers }),
  };
};
