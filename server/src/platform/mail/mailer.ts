import { createTransport, type SendMailOptions } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

export interface Mail extends Omit<SendMailOptions, 'from'> {
  /** Shown in place of MAIL_FROM's own name. */
  senderName?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Whether the mail server refused this recipient or message for good, so that trying again is no use. */
export function isPermanentFailure(error: unknown) {
  const { responseCode = 0, command } = error as {
    responseCode?: number;
    command?: string;
  };
  // A refused login or sender is the operator's to mend, and the mail should outlive that.
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

interface SmtpMailer extends Mailer {
  /** Connects and signs in, and sends nothing. */
  check(): Promise<unknown>;
  close(): void;
}

export function createSmtpMailer(url: string, from: string): SmtpMailer {
  const [sender] = parseAddresses(from, { flatten: true });
  const transport = createTransport({
    url,
    // Or the password would go in the clear to a server that offers no STARTTLS.
    requireTLS: new URL(url).password !== '',
    pool: true,
    // The job queues set the limit and do the retrying, so that no alert waits in here.
    maxConnections: Infinity,
    maxRequeues: 1,
    // Before a firewall forgets the connection, and the next alert waits on it.
    idleTimeout: 30_000,
    // Well inside the 30 seconds after which a job is taken for dead.
    connectionTimeout: 5_000,
    greetingTimeout: 8_000,
    socketTimeout: 12_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ senderName, ...mail }) {
      await transport.sendMail({
        ...mail,
        from: {
          name: senderName ?? sender?.name ?? '',
          address: sender?.address ?? from,
        },
      });
    },
    check: () => transport.verify(),
    close: () => transport.close(),
  };
}
