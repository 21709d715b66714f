import './native-modules';
import {
  downloadFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { check, request } from 'react-native-permissions';
import ShareSheet from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { createPhoneDevice, LabelEasel } from '../../../src/device/phone';

jest.useFakeTimers();
const { cache, permissions, share, print } = createPhoneDevice();
beforeEach(() => jest.clearAllMocks());

const download = {
  name: 'visits.csv',
  mimeType: 'text/csv',
  url: 'https://visitors.example/export',
  headers: { authorization: 'Bearer token' },
};

test('a locked keychain fails one read of the cache, and not the next', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Locked'));
  await expect(cache.getItem('list')).rejects.toThrow('Locked');
  await cache.setItem('list', 'Amara');
  expect(await cache.getItem('list')).toBe('Amara');
});

test('a shared file stays in its own folder, which is removed afterwards', async () => {
  await share.file({ name: '../a b.csv', mimeType: 'text/csv', content: 'x' });
  const [path] = jest.mocked(writeFile).mock.calls[0]!;
  expect(path).toMatch(/^\/caches\/shared\/\w+\/\.\.-a-b\.csv$/);
  expect(unlink).not.toHaveBeenCalled();

  await jest.runOnlyPendingTimersAsync();
  expect(unlink).toHaveBeenCalledWith(path.replace(/\/[^/]+$/, ''));
});

test('a refused download shares nothing', async () => {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode: 401, bytesWritten: 0 }),
  });
  await expect(share.download(download)).rejects.toMatchObject({ status: 401 });
  expect(ShareSheet.open).not.toHaveBeenCalled();
});

test('a cancelled download is stopped', async () => {
  const cancel = new AbortController();
  jest
    .mocked(downloadFile)
    .mockReturnValue({ jobId: 7, promise: new Promise(() => {}) });
  const outcome = share.download({ ...download, signal: cancel.signal });
  await jest.advanceTimersByTimeAsync(0);
  cancel.abort();
  expect(await outcome).toBe('dismissed');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('a label is captured once it has settled, and shared as a PNG', async () => {
  jest.mocked(captureRef).mockResolvedValue('cGlj\ndHVyZQ==');
  const easel = render(<LabelEasel />);
  const draw = jest.fn((_canvas: { onReady(): void }) => <View />);
  act(
    () => void print.label({ name: 'badge', widthMm: 62, heightMm: 100, draw }),
  );
  await jest.advanceTimersByTimeAsync(100);
  expect(captureRef).not.toHaveBeenCalled();

  draw.mock.calls[0]![0].onReady();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(writeFile).toHaveBeenCalledWith(
    expect.stringMatching(/badge\.png$/),
    'cGljdHVyZQ==',
    'base64',
  );
  expect(easel.toJSON()).toBeNull();
});

test('a camera that Android has blocked stays so until its settings allow it', async () => {
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await permissions.status('camera')).toBe('askable');
  await permissions.request('camera');
  expect(await permissions.status('camera')).toBe('blocked');

  jest.mocked(check).mockResolvedValueOnce('granted');
  expect(await permissions.status('camera')).toBe('granted');
  expect(await permissions.status('camera')).toBe('askable');
});
