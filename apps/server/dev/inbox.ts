import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipient: string };

export function findSignInCode({ text = '' }: { text?: string }): string | undefined {
  return /^\D+ (\d{6})\n/.exec(text)?.[1];
}

/** Starts an SMTP server on a free loopback port. `onMail` runs before the sender's acknowledgement. */
export async function startInbox(onMail: (mail: ReceivedMail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) onMail({ ...mail, recipient: address });
        callback();
      }, callback);
    },
  });
  // A sender that disconnects mid-message raises an error event on the server.
  smtpServer.on('error', () => undefined);
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
