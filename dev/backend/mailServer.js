import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export const startMailServer = async (port = 0) => {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text, html, headerLines }) => {
        for (const { address } of session.envelope.rcptTo) {
          mails.unshift({ to: address.toLowerCase(), subject, text, html, headerLines });
        }
        callback();
      }, callback);
    },
  });
  // A client that disconnects in mid-command is reported as an error of the server.
  server.on('error', (error) => console.warn(`SMTP server: ${error.message}`));
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    /** Lists the mail to the address `to`, or all mail, newest first. */
    listMail: (to) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
};
