import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { readonly envelopeRecipients: readonly string[] };

/** An SMTP server on a free loopback port. It relays nothing. */
export class LocalSmtpServer {
  isAvailable = true;
  /** The text of the 421 reply while `isAvailable` is false. */
  errorMessage = 'Service unavailable';
  private readonly server: SMTPServer;

  constructor(onMail: (mail: ReceivedMail) => void) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onConnect: (_session, callback) => {
        callback(
          this.isAvailable ? null : Object.assign(new Error(this.errorMessage), { responseCode: 421 }),
        );
      },
      onData: (stream, { envelope }, callback) => {
        const envelopeRecipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream).then((mail) => {
          onMail({ ...mail, envelopeRecipients });
          callback();
        }, callback);
      },
    });
  }

  /** Resolves to the server's URL. */
  async start(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
