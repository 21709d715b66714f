import { BRIEF_SIGN_IN_MS, type Tokens, type User } from '@anteroom/contract';
import type { Device } from '../../device';
import { ignore } from '../../utils/ignore';
import { createSignal, createWatched, type Watched } from '../../utils/signal';
import { ApiError, failedWith, type Transport } from '../api';
import { createCredentialStore, type Credentials } from './credential-store';

// Another tab's token of this age is used as it is, with no refresh of our own.
const FRESH_TOKEN_MS = 60_000;

const credentialsOf = (tokens: Tokens, endsAt: number | null): Credentials => ({
  userId: tokens.user.id,
  accessToken: tokens.access_token,
  refreshToken: tokens.refresh_token,
  receivedAt: Date.now(),
  endsAt,
});

export type Session = ReturnType<typeof createSession>;

/** Who is signed in on this device. The secret store is the truth, as tabs share it. */
export function createSession(device: Device, transport: Transport) {
  const store = createCredentialStore(device.secrets);
  const userId = createWatched<string | null>(null);
  const profile = createSignal<User>();
  let current: Credentials | null = null;
  let renewal: Promise<string> | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Store work runs in order, so that a slow read can't undo a later sign-in or sign-out. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(ignore);
    return turn;
  }

  function hold(credentials: Credentials | null) {
    current = credentials;
    userId.set(credentials?.userId ?? null);
  }

  async function forgetUser() {
    hold(null);
    await device.cache.clear();
  }

  async function end() {
    await store.remove().finally(forgetUser);
  }

  /** Works offline too: the tokens are gone from here even if the server can't be told. */
  async function signOut() {
    const last = (await store.read().catch(ignore)) ?? current;
    if (last)
      transport
        .send('signOut', { body: { refresh_token: last.refreshToken } })
        .catch(ignore);
    await end();
  }

  async function readStore() {
    const stored = await store.read();
    if (stored?.endsAt && stored.endsAt <= Date.now()) {
      await end();
      return null;
    }
    if (!stored || (current && current.userId !== stored.userId))
      await forgetUser();
    hold(stored);
    return stored;
  }

  async function requireCredentials() {
    const stored = await readStore();
    if (!stored) throw new ApiError('unauthenticated', 401);
    return stored;
  }

  function updateProfile(user: User) {
    if (user.id === userId.get()) profile.emit(user);
  }

  async function refresh(refusedToken: string): Promise<string> {
    const refusedUser = userId.get();
    const sent = await inTurn(requireCredentials);
    // A request is never repeated as someone else.
    if (sent.userId !== refusedUser) throw new ApiError('unauthenticated', 401);
    if (
      sent.accessToken !== refusedToken &&
      Date.now() - sent.receivedAt < FRESH_TOKEN_MS
    ) {
      return sent.accessToken;
    }
    const tokens = await transport
      .send('refreshTokens', { body: { refresh_token: sent.refreshToken } })
      .catch((error: unknown) => {
        if (!failedWith(error, 'unauthenticated')) throw error;
        return null;
      });
    return inTurn(() => settleRefresh(sent, tokens));
  }

  /** `tokens` is null when the server refused: the one failure that signs out. */
  async function settleRefresh(sent: Credentials, tokens: Tokens | null) {
    const latest = await requireCredentials();
    if (latest.refreshToken !== sent.refreshToken) {
      if (latest.userId === sent.userId) return latest.accessToken;
    } else if (tokens) {
      const renewed = credentialsOf(tokens, sent.endsAt);
      hold(renewed);
      updateProfile(tokens.user);
      // If this fails the stored token still leads to the same successor.
      await store.write(renewed).catch(ignore);
      return renewed.accessToken;
    } else {
      await end();
    }
    throw new ApiError('unauthenticated', 401);
  }

  return {
    /** Null when signed out, and until the store has first been read. */
    userId: userId as Watched<string | null>,
    onProfile: profile.subscribe,
    updateProfile,
    onChangeElsewhere: store.onChangeElsewhere,

    /** Reads the store again, and gives the id of whoever is signed in. Rejects while it is locked. */
    restore: async () => (await inTurn(readStore))?.userId ?? null,

    begin: (tokens: Tokens, keepSignedIn: boolean) =>
      inTurn(async () => {
        const credentials = credentialsOf(
          tokens,
          keepSignedIn ? null : Date.now() + BRIEF_SIGN_IN_MS,
        );
        await signOut();
        await store.write(credentials);
        hold(credentials);
        updateProfile(tokens.user);
      }),

    signOut: () => inTurn(signOut),

    accessToken: async () =>
      (current ?? (await inTurn(requireCredentials))).accessToken,

    /** Requests that are refused together share one refresh. */
    renew(refusedToken: string) {
      renewal ??= refresh(refusedToken).finally(() => {
        renewal = undefined;
      });
      return renewal;
    },
  };
}
