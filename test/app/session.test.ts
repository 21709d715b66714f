import { BRIEF_SIGN_IN_MS, CORRELATION_HEADER } from '@anteroom/contract';
import { waitFor } from '@testing-library/react-native';
import { aUser, aVisit, startFakeApi } from '../fake-api';
import { afterTest, launch, start } from './support/start';

const lena = aUser();

afterEach(() => jest.restoreAllMocks());

describe('calls', () => {
  test('each has its own correlation id', async () => {
    const { api, services } = await start(lena);
    await services.api.call('getMe', {});
    await services.api.call('getMe', {});
    const ids = api
      .callsTo('getMe')
      .map(call => call.headers[CORRELATION_HEADER]);
    expect(new Set(ids.filter(Boolean)).size).toBe(2);
  });

  test('a second decision fails with its code and status', async () => {
    const { api, services } = await start(lena);
    const visit = aVisit(lena);
    api.visits.push(visit);
    const accept = () =>
      services.api.call('decideVisit', {
        params: { id: visit.id },
        body: { decision: 'accept' },
      });
    await expect(accept()).resolves.toMatchObject({ status: 'checked_in' });
    await expect(accept()).rejects.toMatchObject({
      code: 'already_handled',
      status: 409,
    });
  });

  test('silence is a timeout, and a server that is gone is offline', async () => {
    const { api, device, services } = await start(lena);
    jest.spyOn(device.network, 'recheck');
    api.neverAnswer('getMe');
    await expect(
      services.api.call('getMe', {}, { timeoutMs: 50 }),
    ).rejects.toMatchObject({ code: 'timeout' });
    await api.stop();
    await expect(services.api.call('getMe', {})).rejects.toMatchObject({
      code: 'offline',
    });
    expect(device.network.recheck).toHaveBeenCalledTimes(2);
    expect(services.session.userId.get()).toBe(lena.id);
  });

  test('a launch with no screen uses the server that was chosen', async () => {
    const { api, device, services } = await start();
    const chosen = await startFakeApi();
    afterTest(chosen.stop);
    await services.server.change(chosen.url);
    await services.session.begin(chosen.tokensFor(lena), true);
    await expect(launch(device, api).api.call('getMe', {})).resolves.toEqual(
      lena,
    );
    expect(api.callsTo('getMe')).toEqual([]);
  });
});

describe('an expired access token', () => {
  test('is refreshed once for all the requests that meet it', async () => {
    const { api, services } = await start(lena);
    api.expireAccessTokens();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => services.api.call('getMe', {})),
    );
    expect(replies).toEqual(Array(20).fill(lena));
    expect(api.callsTo('refreshTokens')).toHaveLength(1);
  });

  test('is refreshed by one tab for both', async () => {
    const { api, device, services } = await start(lena);
    const otherTab = launch(device, api);
    await otherTab.session.restore();
    api.expireAccessTokens();
    await services.api.call('getMe', {});
    await expect(otherTab.api.call('getMe', {})).resolves.toEqual(lena);
    expect(api.callsTo('refreshTokens')).toHaveLength(1);
  });

  test('signs out, and empties the cache, when the refresh is refused', async () => {
    const { api, device, services } = await start(lena);
    await device.cache.setItem('draft', 'Amara Okafor');
    api.expireAccessTokens();
    api.refuse('refreshTokens', 'unauthenticated');
    await expect(services.api.call('getMe', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(services.session.userId.get()).toBeNull();
    expect(device.secrets.contents() + device.cache.contents()).toBe('');
  });

  test.each(['server_error', 'unavailable', 'too_many_requests'] as const)(
    'signs no one out when the refresh meets %s',
    async code => {
      const { api, services } = await start(lena);
      api.expireAccessTokens();
      const recover = api.refuse('refreshTokens', code);
      await expect(services.api.call('getMe', {})).rejects.toMatchObject({
        code,
      });
      recover();
      await expect(services.api.call('getMe', {})).resolves.toEqual(lena);
    },
  );

  test('signs no one out while the keychain is locked', async () => {
    const { api, device, services } = await start(lena);
    api.expireAccessTokens();
    device.secrets.locked.set(true);
    await expect(services.api.call('getMe', {})).rejects.toMatchObject({
      code: 'storage_locked',
    });
    device.secrets.locked.set(false);
    await expect(services.api.call('getMe', {})).resolves.toEqual(lena);
  });

  test('brings no one back who signed out during the refresh', async () => {
    const { api, device, services } = await start(lena);
    api.expireAccessTokens();
    api.on('refreshTokens', async () => {
      await services.session.signOut();
      return api.tokensFor(lena);
    });
    await expect(services.api.call('getMe', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(device.secrets.contents()).toBe('');
  });

  test("doesn't repeat a request as whoever has since signed in, in another tab", async () => {
    const { api, device, services } = await start(lena);
    api.expireAccessTokens();
    await launch(device, api).session.begin(api.tokensFor(aUser()), true);
    await expect(services.api.call('getMe', {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(api.callsTo('getMe')).toHaveLength(1);
  });
});

describe('the end of a sign-in', () => {
  test("signing out doesn't wait for the server, but tells it", async () => {
    const { api, device, services } = await start(lena);
    api.neverAnswer('signOut');
    await services.session.signOut();
    expect(device.secrets.contents()).toBe('');
    await waitFor(() => expect(api.callsTo('signOut')).toHaveLength(1));
  });

  test.each([
    [false, null],
    [true, lena.id],
  ])(
    'after twelve hours with no network, and "keep" %s',
    async (keep, signedIn) => {
      const { api, device, services } = await start();
      await services.session.begin(api.tokensFor(lena), keep);
      await api.stop();
      jest.spyOn(Date, 'now').mockReturnValue(Date.now() + BRIEF_SIGN_IN_MS);
      expect(await launch(device, api).session.restore()).toBe(signedIn);
    },
  );
});
