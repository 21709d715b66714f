import type { Device } from '../device';
import { ignore } from '../utils/ignore';
import { createAlerts } from './alerts';
import { createApi, createTransport } from './api';
import { createConnection, createLive } from './live';
import { createQueries } from './queries';
import { createRollCalls } from './roll-call';
import { createServerAddress } from './server-address';
import { createSession } from './session';

export type Services = ReturnType<typeof createServices>;

/**
 * Built once by each entry, and starts nothing by itself. It needs no screen,
 * so a notification's button shares the api and the session with the app.
 */
export function createServices(device: Device, defaultServerUrl: string) {
  const server = createServerAddress(device, defaultServerUrl);
  const transport = createTransport(device, server);
  const session = createSession(device, transport);
  const api = createApi(transport, session, device.share);
  const refreshProfile = () =>
    api.call('getMe', {}).then(session.updateProfile, ignore);
  const live = createLive(server, session, refreshProfile);
  const connection = createConnection(device.network, server, live);
  const queries = createQueries(device, session);

  return {
    device,
    server,
    transport,
    session,
    api,
    refreshProfile,
    live,
    connection,
    queries,
    alerts: createAlerts({ device, api, session, live }),
    rollCalls: createRollCalls({ device, session, api, connection, queries }),
  };
}
