import { fileURLToPath } from 'node:url';
import { buildApp } from './app';
import { systemClock } from './platform/clock';
import { connectDatabase } from './platform/database';
import { builtBrowserApp } from './platform/http';
import { createLogger } from './platform/logger';
import { createSmtpMailer } from './platform/mail';
import { createGatewaySender } from './platform/push';
import { readSettings, settingsSchema } from './platform/settings';
import { exitOnStartupError } from './platform/startup-error';

async function serve() {
  const settings = readSettings(settingsSchema, process.env);
  const { PUSH_GATEWAY_URL: gateway, PUSH_GATEWAY_SECRET: secret } = settings;
  const log = createLogger();
  const database = await connectDatabase(settings.DATABASE_URL, log);
  const { http } = await buildApp({
    database,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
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
  await http.listen({ host: settings.HOST, port: settings.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      log.info({ signal }, 'stopping');
      await http.close();
      await database.close();
    });
  }
}

serve().catch(exitOnStartupError);
