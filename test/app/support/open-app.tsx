import { render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import type { Services } from '../../../src/services';

/** Mounts the whole app, as if opened from its icon or by a link to `path`. */
export async function openApp(services: Services, path?: string) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `anteroom://app/${path}` : null);
  const app = render(<App services={services} />);
  await waitFor(() => expect(app.toJSON()).not.toBeNull());
  return app;
}
