import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './wait-until';

const CODE_LINE_PATTERN = /^[A-Z0-9]{8}$/m;

async function startSmtpServer(port, mails) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const { subject, text, html } = await simpleParser(stream);
      mails.push({ address: session.envelope.rcptTo[0].address, subject, text, html });
      callback();
    },
  });
  // A test that kills the API resets its open SMTP connections.
  smtpServer.on('error', () => undefined);
  await new Promise((resolve) => smtpServer.listen(port, '127.0.0.1', resolve));
  return smtpServer;
}

/** A real SMTP server that keeps the mail it receives. */
export async function startMailInbox() {
  const mails = [];
  const readMails = new Set();
  let smtpServer = await startSmtpServer(0, mails);
  const { port } = smtpServer.server.address();

  const listMails = (address) => mails.filter((mail) => mail.address === address);

  /** Returns the oldest mail to `address` that no earlier call returned. */
  async function waitForMail(address) {
    const mail = await waitUntil(`${address} has unread mail`, () =>
      listMails(address).find((candidate) => !readMails.has(candidate)),
    );
    readMails.add(mail);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    listMails,
    waitForMail,
    waitForCode: async (address) => (await waitForMail(address)).text.match(CODE_LINE_PATTERN)[0],
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    async restart() {
      smtpServer = await startSmtpServer(port, mails);
    },
  };
}
