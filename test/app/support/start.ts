import type { User } from '@anteroom/contract';
import { cleanup } from '@testing-library/react-native';
import { setLanguage } from '../../../src/i18n';
import { createServices, type Services } from '../../../src/services';
import { startFakeApi, type FakeApi } from '../../fake-api';
import { createMemoryDevice, type MemoryDevice } from './memory-device';

const stops: (() => unknown)[] = [];

afterEach(async () => {
  cleanup();
  await setLanguage('en');
  for (const stop of stops.splice(0).reverse()) await stop();
});

export const afterTest = (stop: () => unknown) => void stops.push(stop);

/** The services of one more launch, or one more tab, on the same device. */
export function launch(device: MemoryDevice, api: FakeApi): Services {
  const services = createServices(device, api.url);
  afterTest(() => services.queries.client.clear());
  return services;
}

/** A fake API, a device and the app's services, with `user` signed in if there is one. */
export async function start(user?: User, device = createMemoryDevice()) {
  const api = await startFakeApi();
  afterTest(api.stop);
  const services = launch(device, api);
  if (user) await services.session.begin(api.tokensFor(user), true);
  return { api, device, services };
}
