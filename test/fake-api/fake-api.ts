import type {
  EndpointName,
  ErrorCode,
  ErrorReply,
  Tokens,
  User,
  Visit,
  VisitDetail,
  VisitSignalName,
} from '@anteroom/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { headOffice } from './samples';
import { Refusal, createScriptedHttp } from './scripted-http';

// What the app asks for by itself, whichever screen a test is about.
const EMPTY_LISTS = [
  'listInvites',
  'listRosters',
  'listOpenRollCalls',
  'listGuestsOnRollCall',
] as const;

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;

/** The API and socket that the app's tests talk to. It knows tokens and decisions; tests script the rest. */
export async function startFakeApi() {
  const accessTokens = new Map<string | undefined, User>();
  const refreshTokens = new Map<string, User>();
  const visits: VisitDetail[] = [];
  const mailServer = { isUp: true };
  const { http, on, callsTo, breaches } = createScriptedHttp(token =>
    accessTokens.get(token),
  );
  const sockets = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
  });
  sockets.use((socket, next) =>
    next(
      accessTokens.has(socket.handshake.auth.token)
        ? undefined
        : new Error('unauthenticated'),
    ),
  );

  function tokensFor(user: User): Tokens {
    const tokens = {
      access_token: randomUUID(),
      refresh_token: randomUUID(),
      user,
    };
    accessTokens.set(tokens.access_token, user);
    refreshTokens.set(tokens.refresh_token, user);
    return tokens;
  }

  function findVisit(id: string) {
    const visit = visits.find(each => each.id === id);
    if (!visit) throw new Refusal('not_found');
    return visit;
  }

  function announce(
    name: VisitSignalName,
    { id, location_id, host_id, status }: Visit,
  ) {
    sockets.emit(name, { visit_id: id, location_id, host_id, status });
  }

  on('refreshTokens', ({ body }) => {
    const user = refreshTokens.get(body.refresh_token);
    if (!user) throw new Refusal('unauthenticated');
    return tokensFor(user);
  });
  on('signOut', ({ body }) => void refreshTokens.delete(body.refresh_token));
  on('getSignInOptions', () => ({ sign_up_open: false }));
  on('getMe', (_input, caller) => caller);
  on('listLocations', () => ({ items: [headOffice], next_cursor: null }));
  for (const name of EMPTY_LISTS)
    on(name, () => ({ items: [], next_cursor: null }));
  on('getVisit', ({ params }) => findVisit(params.id));
  on('decideVisit', ({ params, body }) => {
    const visit = findVisit(params.id);
    if (visit.status !== 'pending') throw new Refusal('already_handled');
    visit.status = body.decision === 'accept' ? 'checked_in' : 'rejected';
    announce('visit.decided', visit);
    return visit;
  });

  on('resendInvite', ({ params }) => {
    const visit = findVisit(params.id);
    if (!visit.invite) throw new Refusal('wrong_status');
    visit.invite.send_status = mailServer.isUp ? 'sent' : 'failed';
    return visit;
  });

  await once(http.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    visits,
    mailServer,
    on,
    callsTo,
    tokensFor,
    announce,
    refuse: (
      name: EndpointName,
      code: ErrorCode,
      details?: Partial<ErrorReply>,
    ) => on(name, () => Promise.reject(new Refusal(code, details))),
    neverAnswer: (name: EndpointName) =>
      on(name, () => new Promise<never>(() => {})),
    expireAccessTokens: () => accessTokens.clear(),
    closeSockets: () => sockets.disconnectSockets(true),
    /** Rejects if a request or a scripted answer broke the contract. */
    async stop() {
      const closed = sockets.close();
      http.closeAllConnections();
      await closed;
      if (breaches.length > 0) throw breaches[0];
    },
  };
}
