import { ROLES } from '@anteroom/contract';
import { buildApp } from '../server/src/app';
import { systemClock } from '../server/src/platform/clock';
import { createLogger } from '../server/src/platform/logger';
import { createSmtpMailer } from '../server/src/platform/mail';
import { exitOnStartupError } from '../server/src/platform/startup-error';
import { connectDevDatabase } from './connect';
import { Inbox } from './inbox/inbox';
import { mountInboxPage } from './inbox/page';
import { mountLiveBrowserApp } from './live-browser-app';
import { LocalGateway, mountGatewayPage } from './push/gateway';
import { addSampleOrganisation } from './sample/organisation';
import { SAMPLE_PASSWORD, STAFF, addressOf } from './sample/people';
import { devSecretKey } from './secret-key';

async function serve() {
  const port = Number(process.env.PORT || 3000);
  const url = `http://localhost:${port}`;
  const log = createLogger('warn');
  const database = await connectDevDatabase(log);
  const inbox = await new Inbox().start();
  const push = new LocalGateway();
  const { http, ctx } = await buildApp({
    database,
    mailer: createSmtpMailer(inbox.url, 'Anteroom <desk@halden.example>'),
    push,
    clock: systemClock,
    log,
    settings: { secretKey: devSecretKey(), publicUrl: url, signUp: 'open' },
  });
  await addSampleOrganisation(ctx);
  mountInboxPage(http, inbox);
  mountGatewayPage(http, push);
  await mountLiveBrowserApp(http);
  await http.listen({ host: '127.0.0.1', port });

  const logins = ROLES.map(role => {
    const [name] = STAFF.find(([, held]) => held === role)!;
    return `  ${role.padEnd(14)}${addressOf(name)}`;
  });
  console.log(`
Anteroom is at ${url}/app/
Its mail is at ${url}/inbox
Its push messages are at ${url}/push

Test logins, with the password "${SAMPLE_PASSWORD}":
${logins.join('\n')}
`);
}

serve().catch(exitOnStartupError);
