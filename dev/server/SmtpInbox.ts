import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from '../protocol';

/** An SMTP server on loopback that keeps what it receives. It keeps its port across restarts. */
export class SmtpInbox {
  readonly messages: InboxMessage[] = [];
  private server: SMTPServer | null = null;
  private port = 0;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async startServer(): Promise<void> {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, callback): void => {
        simpleParser(stream).then(({ subject = '', text = '', html, attachments }) => {
          this.messages.push({
            to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
            subject,
            text,
            html: html || undefined,
            attachments: attachments.map(({ filename = '', content, contentType }) => ({
              filename,
              content: content.toString(),
              contentType,
            })),
          });
          callback();
        }, callback);
      },
    });
    // A client that resets its connection is not a failure of the inbox.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  async stopServer(): Promise<void> {
    const { server } = this;
    this.server = null;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
  }
}
