import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { keepFresh, type Services } from '../../src/services';
import { cachingFor } from '../../src/services/queries';
import { aUser, aVisit } from '../fake-api';
import { afterTest, launch, start } from './support/start';

const lena = aUser();

const connectionBecomes = (services: Services, state: string) =>
  waitFor(() => expect(services.connection.get()).toBe(state));

async function startShowingVisit() {
  const started = await start(lena);
  const { api, services } = started;
  const visit = aVisit(lena);
  api.visits.push(visit);
  afterTest(keepFresh(services));
  await connectionBecomes(services, 'live');

  const observer = new QueryObserver(services.queries.client, {
    queryKey: ['visit'],
    queryFn: () => services.api.call('getVisit', { params: { id: visit.id } }),
    ...cachingFor({}, {}),
  });
  afterTest(observer.subscribe(() => {}));
  const shown = () => observer.getCurrentResult();
  await waitFor(() => expect(shown().data?.status).toBe('pending'));
  return { ...started, visit, shown };
}

describe('the live socket', () => {
  test('a burst of events reaches every subscriber, and costs few refetches', async () => {
    const { api, services, visit, shown } = await startShowingVisit();
    const heard = jest.fn();
    services.live.onVisit(heard);
    visit.status = 'checked_in';
    for (let sent = 0; sent < 100; sent++) api.announce('visit.decided', visit);

    await waitFor(() => expect(heard).toHaveBeenCalledTimes(100));
    await waitFor(() => expect(shown().data?.status).toBe('checked_in'));
    expect(heard).toHaveBeenCalledWith(
      'visit.decided',
      expect.objectContaining({ visit_id: visit.id }),
    );
    expect(api.callsTo('getVisit').length).toBeLessThan(6);
  });

  test('closed by the server with its token expired, it returns and catches up', async () => {
    const { api, services, visit, shown } = await startShowingVisit();
    const states: string[] = [];
    services.connection.subscribe(state => states.push(state));
    api.expireAccessTokens();
    api.closeSockets();
    visit.status = 'rejected';

    await waitFor(() => expect(states).toEqual(['reconnecting', 'live']));
    await waitFor(() => expect(shown().data?.status).toBe('rejected'));
  });

  test('a launch with no screen can hold it, even with an expired token', async () => {
    const { api, device } = await start(lena);
    api.expireAccessTokens();
    const background = launch(device, api);
    const release = background.live.hold();
    await connectionBecomes(background, 'live');
    release();
    expect(background.live.connected.get()).toBe(false);
  });

  test('a sign-in that the server ended ends here too, with no tap', async () => {
    const { api, services } = await startShowingVisit();
    api.refuse('refreshTokens', 'unauthenticated');
    api.expireAccessTokens();
    api.closeSockets();
    await waitFor(() => expect(services.session.userId.get()).toBeNull());
    expect(services.queries.client.getQueryData(['visit'])).toBeUndefined();
  });

  test('a sign-out in another tab closes it', async () => {
    const { api, device, services } = await startShowingVisit();
    await launch(device, api).session.signOut();
    device.secrets.announceChange('credentials');
    await waitFor(() => expect(services.session.userId.get()).toBeNull());
    expect(services.live.connected.get()).toBe(false);
  });
});

describe("the device's cache", () => {
  test('holds a list whose refetch failed, for a cold start', async () => {
    const { api, device, services, shown } = await startShowingVisit();
    await api.stop();
    device.reachable.set(false);
    services.queries.refreshAll();
    await waitFor(() => expect(shown().error?.code).toBe('offline'));
    await waitFor(() =>
      expect(device.cache.contents()).toMatch(/"errorUpdateCount":[1-9]/),
    );
    expect(services.connection.get()).toBe('offline');

    const { queries } = launch(device, api);
    await queries.restore();
    expect(queries.client.getQueryState(['visit'])).toMatchObject({
      status: 'success',
      data: shown().data,
    });
  });

  test('holds a list that was read to its end, and the first pages of one that goes on', async () => {
    const { api, device, services } = await startShowingVisit();
    for (const [name, lastPage] of [
      ['whole', 6],
      ['longer', 7],
    ] as const) {
      await services.queries.client.fetchInfiniteQuery({
        queryKey: [name],
        queryFn: ({ pageParam }) => ({
          next_cursor: pageParam < lastPage ? pageParam + 1 : null,
        }),
        initialPageParam: 1,
        getNextPageParam: (page: { next_cursor: number | null }) =>
          page.next_cursor,
        pages: 6,
        ...cachingFor({}, {}),
      });
    }
    await waitFor(() => expect(device.cache.contents()).toContain('longer'));

    const { queries } = launch(device, api);
    await queries.restore();
    expect(queries.client.getQueryData(['whole'])).toHaveProperty(
      'pages.length',
      6,
    );
    expect(queries.client.getQueryData(['longer'])).toHaveProperty(
      'pages.length',
      4,
    );
  });

  test('never holds a search or the reply to an action', async () => {
    const { device, services } = await startShowingVisit();
    const { client } = services.queries;
    await client.fetchQuery({
      queryKey: ['search'],
      queryFn: () => 'Zoë Müller',
      ...cachingFor({ query: { q: 'zo' } }, {}),
    });
    await client
      .getMutationCache()
      .build(client, { mutationFn: async () => 'D1234821' })
      .execute(undefined);
    await client.fetchQuery({
      queryKey: ['later'],
      queryFn: () => 'saved last',
      ...cachingFor({}, {}),
    });

    await waitFor(() =>
      expect(device.cache.contents()).toContain('saved last'),
    );
    expect(device.cache.contents()).not.toMatch(/Müller|D1234821/);
  });

  test('drops a visit that was deleted', async () => {
    const { api, device, visit, shown } = await startShowingVisit();
    await waitFor(() => expect(device.cache.contents()).toContain('Amara'));
    api.visits.pop();
    api.announce('visit.changed', visit);
    await waitFor(() => expect(device.cache.contents()).not.toContain('Amara'));
    expect(shown()).toMatchObject({
      data: undefined,
      error: { code: 'not_found' },
    });
  });

  test('is emptied by a sign-out', async () => {
    const { device, services } = await startShowingVisit();
    await waitFor(() => expect(device.cache.contents()).toContain('Amara'));
    await services.session.signOut();
    expect(device.cache.contents()).not.toContain('Amara');
  });
});
