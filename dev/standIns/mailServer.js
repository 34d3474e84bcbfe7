import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server that keeps what it is sent. */
export async function startMailServer(port, onMail) {
  const inbox = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      inbox.push({
        to: envelope.rcptTo.map(({ address }) => address).join(),
        subject,
        text,
      });
      onMail?.(inbox.at(-1));
      done();
    },
  });
  await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
  return { inbox, stop: () => server.close() };
}
