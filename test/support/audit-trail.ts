import type { Office } from './office';
import type { TestServer } from './server';

/** An organisation's audit entries, oldest first. */
export const auditTrail = (server: TestServer, office: Office) =>
  server.ctx.db
    .selectFrom('audit_entries')
    .select(['action', 'actor_id', 'subject'])
    .where('org_id', '=', office.organisation.id)
    .orderBy('seq')
    .execute();
