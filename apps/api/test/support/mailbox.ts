import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback that records every message. */
export async function startMailbox() {
  const messages = [];
  let isRejecting = false;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    // The strict parser rejects consecutive dots even inside a quoted local part.
    lenientAddressParsing: true,
    onMailFrom: (_from, _session, done) =>
      done(isRejecting ? new Error('Service unavailable') : null),
    async onData(stream, session, done) {
      const { subject, text } = await simpleParser(stream);
      messages.push({
        to: session.envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
      });
      done();
    },
  });
  // Tests kill API processes that may have an open SMTP connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const listMessages = (recipient) =>
    messages.filter(({ to }) => to === recipient);
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    listMessages,
    getLatestCode: (recipient) =>
      /\b\d{6}\b/.exec(listMessages(recipient).at(-1)?.text)?.[0],
    setRejecting(value) {
      isRejecting = value;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
