import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { WindowOverlay } from '../../../src/device/phone/WindowOverlay';
import { routes } from '../../../src/navigation/areas';
import type { RouteEntry } from '../../../src/types/routes';
import { aUser, headOffice } from '../../fake-api';
import { answerWithExamples } from '../support/example-replies';
import { createMemoryDevice } from '../support/memory-device';
import { openApp } from '../support/open-app';
import { start } from '../support/start';

interface HostView {
  type: string;
  children: (HostView | string)[] | null;
}

/** A browser draws these, and a phone does not. */
const textOutsideText = (view: HostView | null): string[] =>
  (view?.children ?? []).flatMap(child => {
    if (typeof child !== 'string') return textOutsideText(child);
    return view?.type === 'Text' ? [] : child;
  });

function userFor({ roles }: RouteEntry) {
  if (roles.includes('signedOut')) return undefined;
  return aUser({
    role: 'admin',
    ...(roles.includes('noOrganisation') && { org_id: null }),
  });
}

const logError = jest.spyOn(console, 'error');
beforeEach(() => logError.mockClear());

test.each(routes)('a link opens $name on a phone', async route => {
  const { api, services } = await start(userFor(route));
  answerWithExamples(api);
  const Screen = await route.load();

  await openApp(
    services,
    route.path.replace(/\/:\w+\?/, '').replace(':id', headOffice.id),
  );
  await waitFor(() => {
    screen.UNSAFE_getByType(Screen as React.ComponentType);
    expect(services.queries.client.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });

  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});

test('on iOS a question over a sheet is no second modal, and closes with it', async () => {
  const { api, services } = await start(aUser({ role: 'admin' }), {
    ...createMemoryDevice(),
    WindowOverlay,
  });
  answerWithExamples(api);
  await openApp(services, 'form-builder');

  fireEvent.press(await screen.findByRole('button', { name: 'Add field' }));
  fireEvent.changeText(await screen.findByLabelText('Label'), 'Vehicle');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  const discard = await screen.findByRole('button', { name: 'Discard' });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

  fireEvent.press(discard);
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0),
  );
});
