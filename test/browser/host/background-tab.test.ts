import type { Page } from 'playwright-core';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { deliveriesOf, passTime } from '../../support/alerts';
import { startStage, type Stage } from '../../support/browser';
import { createOffice, type Office } from '../../support/office';

/** What the service worker's scope has, and the page's types lack. */
interface WorkerScope extends EventTarget {
  registration: ServiceWorkerRegistration;
  NotificationEvent: new (type: string, init: object) => Event;
}

let stage: Stage;
let office: Office;
let tab: Page;
let params: { id: string };

const notifications = () =>
  tab.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    return (await worker.getNotifications()).map(shown => ({
      title: shown.title,
      body: shown.body,
      actions: 'actions' in shown && shown.actions,
    }));
  });

/** A headless browser has no drawer to click in, so the worker is handed the event. */
const press = (action: string) =>
  tab
    .context()
    .serviceWorkers()[0]
    ?.evaluate(async pressed => {
      const scope = globalThis as unknown as WorkerScope;
      const [notification] = await scope.registration.getNotifications();
      scope.dispatchEvent(
        new scope.NotificationEvent('notificationclick', {
          notification,
          action: pressed,
        }),
      );
    }, action);

beforeAll(async () => void (stage = await startStage()));
beforeEach(async () => {
  office = await createOffice(stage.server);
  tab = await stage.open(office.host, { permissions: ['notifications'] });
  await tab.evaluate(async () => {
    await navigator.serviceWorker.ready;
    // Playwright keeps every page in front.
    Object.defineProperty(document, 'hidden', { value: true });
  });
  params = { id: (await office.walkIn()).id };
  await expect.poll(notifications).toMatchObject([
    {
      title: 'Amara Okafor',
      body: 'is at HQ to see you',
      actions: [{ title: 'Accept' }, { title: 'Reject' }],
    },
  ]);
});
afterEach(() => stage.closePages());
afterAll(() => stage.stop());

test("a hidden tab's notification decides, and does not hold the mail back", async () => {
  await passTime(stage.server, 3_000);
  expect(await deliveriesOf(office.admin, params.id)).toEqual(['email']);

  await press('accept');
  await expect.poll(notifications).toEqual([]);
  const { status } = await office.admin.call('getVisit', { params });
  expect(status).toBe('checked_in');
});

test('a click on the notification opens the visit', async () => {
  await press('');
  await expect.poll(() => tab.url()).toContain(`/visits/${params.id}`);
});
