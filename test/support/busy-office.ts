import { randomUUID } from 'node:crypto';
import {
  endpoints,
  type Endpoint,
  type EndpointName,
} from '@anteroom/contract';
import { someIdsOf } from './dump';
import { exampleRequest, type IdFor } from './examples';
import { createOffice } from './office';
import type { TestServer } from './server';

export const EVERY_ENDPOINT = Object.entries(endpoints) as [
  EndpointName,
  Endpoint,
][];

/** An office with visits, and one of whatever else an endpoint of the contract can create. */
export async function createBusyOffice(server: TestServer) {
  const office = await createOffice(server);
  const pending = await office.walkIn();
  await office.onSite();

  const idFor: IdFor = name => {
    if (name.includes('location')) return office.location.id;
    if (name.includes('visit')) return pending.id;
    // A device makes these up itself.
    return /^(id|person_id)$/.test(name) ? randomUUID() : office.host.id;
  };
  for (const [name, endpoint] of EVERY_ENDPOINT) {
    if (/POST|PUT/.test(endpoint.method) && Array.isArray(endpoint.access)) {
      await office.admin.send(name, exampleRequest(endpoint, idFor));
    }
  }
  const ids = await someIdsOf(server.ctx.db, office.organisation.id);
  return { ...office, idFor, ids };
}
