import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { systemClock } from './platform/clock';
import { connectDatabase } from './platform/database';
import { builtBrowserApp } from './platform/http';
import { createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mail';
import { createGatewaySender } from './platform/push';
import { readSettings, settingsSchema } from './platform/settings';
import { StartupError, exitOnStartupError } from './platform/startup-error';

/** Inside the 30 seconds after which many supervisors kill. Jobs that are cut short run again. */
const STOP_WITHIN_MS = 25_000;
/** Every device returns at once after a restart, and Node's own 511 would turn some away. */
const WAITING_CONNECTIONS = 4_096;

async function serve() {
  const settings = readSettings(settingsSchema, process.env);
  const { PUSH_GATEWAY_URL: gateway, PUSH_GATEWAY_SECRET: secret } = settings;
  const log = createLogger();
  const database = await connectDatabase(settings.DATABASE_URL, log);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const { http } = await buildApp({
    database,
    mailer,
    push:
      gateway && secret
        ? createGatewaySender(gateway, secret, systemClock)
        : undefined,
    clock: systemClock,
    log,
    browserApp: builtBrowserApp(
      fileURLToPath(new URL('../web', import.meta.url)),
    ),
    settings: {
      secretKey: settings.SECRET_KEY,
      publicUrl: settings.PUBLIC_URL,
      trustProxy: settings.TRUST_PROXY,
      signUp: settings.SIGN_UP,
    },
  });
  const { HOST: host, PORT: port } = settings;
  await http
    .listen({ host, port, backlog: WAITING_CONNECTIONS })
    .catch((error: NodeJS.ErrnoException) => {
      if (!error.syscall) throw error;
      throw new StartupError(
        `Can't listen on ${host}:${port} (${error.code}). Set another HOST or PORT.`,
      );
    });
  // A failed job logs only a code. This names no recipient, so its reason can be logged whole.
  mailer.check().then(
    () => log.info('mail server ready'),
    ({ message }: Error) =>
      log.warn({ reason: message }, 'mail server unusable'),
  );

  // The listeners stay, as npm passes on a signal that the terminal has sent already.
  const signal = await new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  log.info({ signal }, 'stopping');
  setTimeout(() => {
    log.error('stopped with work unfinished');
    process.exit(1);
  }, STOP_WITHIN_MS).unref();
  await http.close();
  mailer.close();
  await database.close();
}

serve().catch(exitOnStartupError);
