import { addDays, localDate } from '@anteroom/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';
import { aUser, headOffice } from '../fake-api';
import { press } from './support/gestures';
import { openApp } from './support/open-app';
import { start } from './support/start';

const bars = () => screen.getAllByRole('img', { name: /: \d+$/ });
const heights = () => bars().map(bar => bar.findByType(Rect).props.height);

test("a chosen location changes the tiles and the chart, and goes along to a tile's log", async () => {
  const { api, services } = await start(aUser({ role: 'admin' }));
  const today = localDate(new Date(), headOffice.timezone);
  api.on('listVisits', () => ({ items: [], next_cursor: null }));
  api.on('getDashboard', ({ query: { location_id } }) => ({
    on_site: location_id ? 3 : 12,
    checked_in_today: 0,
    pending: 0,
    expected_today: 0,
    days: (location_id ? [0, 0, 0, 0, 0, 1, 4] : [0, 5, 10, 20, 40, 30, 8]).map(
      (count, at) => ({ date: addDays(today, at - 6), count }),
    ),
    feed: [],
  }));
  await openApp(services, 'dashboard');
  await screen.findByText('12');
  expect(heights()).toEqual([2, 12.5, 25, 50, 100, 75, 20]);
  expect(bars().at(-1)).toHaveTextContent('8Today');

  await press(/change location$/);
  await press(headOffice.name, 'radio');
  await screen.findByText('3');
  expect(heights()).toEqual([2, 2, 2, 2, 2, 25, 100]);

  await press(/On site now/);
  await screen.findByText('No visits match');
  await waitFor(() =>
    expect(api.callsTo('listVisits').at(-1)?.input.query).toMatchObject({
      location_id: headOffice.id,
      status: ['checked_in'],
    }),
  );
});
