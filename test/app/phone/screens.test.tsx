import { screen, waitFor } from '@testing-library/react-native';
import { routes } from '../../../src/navigation/areas';
import type { RouteEntry } from '../../../src/types/routes';
import { aUser, headOffice } from '../../fake-api';
import { answerWithExamples } from '../support/example-replies';
import { openApp } from '../support/open-app';
import { start } from '../support/start';

interface HostView {
  type: string;
  children: (HostView | string)[] | null;
}

/** A browser draws these, and a phone does not. */
const textOutsideText = ({ type, children }: HostView): string[] =>
  (children ?? []).flatMap(child => {
    if (typeof child !== 'string') return textOutsideText(child);
    return type === 'Text' ? [] : child;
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
    screen.UNSAFE_getByType(Screen);
    expect(services.queries.client.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  });

  expect([screen.toJSON()].flat().flatMap(textOutsideText)).toEqual([]);
  expect(logError).not.toHaveBeenCalled();
});
