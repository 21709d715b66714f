import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DownloadRefused } from '../../src/device';
import { aUser } from '../fake-api';
import { openApp } from './support/open-app';
import { start } from './support/start';

const admin = aUser({ full_name: 'Alex Kovac', role: 'admin' });
const button = (name: string | RegExp) => screen.findByRole('button', { name });

async function openExport(count: number) {
  const { api, device, services } = await start(admin);
  api.on('countExport', () => ({ count }));
  await openApp(services, 'export?period=last_month');
  return jest.spyOn(device.share, 'download');
}

test('an export shows its count, then its progress, and can be cancelled', async () => {
  const download = await openExport(1_204);
  download.mockImplementation(
    ({ signal }) =>
      new Promise(resolve =>
        signal?.addEventListener('abort', () => resolve('dismissed')),
      ),
  );
  await screen.findByText('1,204 visits will be exported');
  fireEvent.press(screen.getByRole('radio', { name: 'Excel (XLSX)' }));
  fireEvent.press(await button('Export XLSX'));

  await waitFor(() => expect(download).toHaveBeenCalledTimes(1));
  const file = download.mock.lastCall?.[0];
  expect(file?.url).toMatch(/\/export\?period=last_month&format=xlsx$/);
  expect(file?.headers).toEqual({
    authorization: expect.stringMatching(/^Bearer ./),
    'x-correlation-id': expect.stringMatching(/./),
  });
  expect(file?.name).toMatch(/\.xlsx$/);
  act(() => file?.onProgress?.({ receivedBytes: 82_000, totalBytes: null }));
  await screen.findByText(/82 kB/);

  fireEvent.press(await button('Cancel'));
  await screen.findByText('1,204 visits will be exported');
});

test('a failed export says so', async () => {
  const download = await openExport(3);
  download.mockRejectedValue(new DownloadRefused(413));
  await screen.findByText('3 visits will be exported');
  fireEvent.press(await button('Export CSV'));

  expect(await screen.findByText(/too many rows/)).toBeVisible();
});

test('more rows than an export holds are refused beforehand, with the count', async () => {
  await openExport(50_001);
  await screen.findByText(/50,001 visits match.*at most 50,000/);
  expect(await button('Export CSV')).toBeDisabled();
});
