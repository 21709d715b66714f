import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = ParsedMail & { recipients: string[] };

/** A real SMTP listener on loopback, which keeps what it is sent. */
export class Inbox {
  readonly mails: ReceivedMail[] = [];
  /** Addresses to turn away, each with its SMTP status. */
  readonly refused = new Map<string, number>();
  #port = 0;
  #server?: SMTPServer;

  get url() {
    return `smtp://127.0.0.1:${this.#port}`;
  }

  to(address: string) {
    return this.mails.filter(mail => mail.recipients.includes(address));
  }

  /** After a stop, it listens on the same port again. */
  async start() {
    const server = (this.#server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onRcptTo: ({ address }, _session, done) => {
        const responseCode = this.refused.get(address);
        done(
          responseCode
            ? Object.assign(new Error('Refused'), { responseCode })
            : null,
        );
      },
      onData: (stream, { envelope }, done) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        simpleParser(stream, { keepCidLinks: true }).then(mail => {
          this.mails.push({ ...mail, recipients });
          done();
        }, done);
      },
    }));
    // A sender that is killed resets its connection.
    server.on('error', () => {});
    await new Promise<void>(done =>
      server.listen(this.#port, '127.0.0.1', done),
    );
    this.#port = (server.server.address() as AddressInfo).port;
    return this;
  }

  async stop() {
    const server = this.#server;
    this.#server = undefined;
    if (server) await new Promise<void>(done => server.close(done));
  }
}
