import {
  HOUR,
  MINUTE,
  addDays,
  localDate,
  startOfDate,
  type Location,
} from '@anteroom/contract';
import type { Context, Member } from '../../server/src/features/context';
import { currentFields } from '../../server/src/features/forms/fields';
import type { Db } from '../../server/src/platform/database';
import { PURPOSES, VISITORS } from './people';
import { playVisit, type Ending, type Story } from './play-visit';

const DAYS_OF_HISTORY = 24;

const turn = <Item>(items: readonly Item[], at: number) =>
  items[at % items.length]!;

const PAST_ENDINGS: Ending[] = [
  ...Array<Ending>(7).fill('checked_out'),
  'rejected',
  ...Array<Ending>(6).fill('checked_out'),
  'expired',
  'checked_out',
  'cancelled',
];

type Plot = Pick<Story, 'at' | 'ending'>;

function history(location: Location, now: number, busiest: number): Plot[] {
  const today = localDate(new Date(now), location.timezone);
  const plots: Plot[] = [];
  for (let back = DAYS_OF_HISTORY; back >= 0; back--) {
    const date = addDays(today, -back);
    const isWeekend = new Date(date).getUTCDay() % 6 === 0;
    const count = isWeekend ? back % 2 : busiest - ((back * 3) % 4);
    const opening = startOfDate(date, location.timezone).getTime() + 9 * HOUR;
    for (let nth = 0; nth < count; nth++) {
      const at =
        opening + (nth * 7 * HOUR) / count + ((back * 7) % 25) * MINUTE;
      if (at < now - 3 * HOUR) {
        plots.push({ at, ending: turn(PAST_ENDINGS, plots.length) });
      }
    }
  }
  return plots;
}

/** Minutes from now. The first location has all of these, and the others the first four. */
const PRESENT: [number, Ending][] = [
  [-44, 'checked_in'],
  [-71, 'checked_in'],
  [45, 'invited'],
  [24 * 60, 'invited'],
  [-100, 'checked_in'],
  [-24 * 60, 'checked_in'],
  [-2, 'pending'],
  [100, 'invited'],
  [160, 'invited'],
  [3 * 24 * 60, 'invited'],
];

export async function addSampleVisits(
  ctx: Context,
  trx: Db,
  locations: Location[],
  staff: Member[],
) {
  const now = ctx.clock.now().getTime();
  const stories: Story[] = [];
  for (const [nth, location] of locations.entries()) {
    const here = staff.filter(user => user.location_ids.includes(location.id));
    const hosts = here.filter(user => user.role === 'host');
    const desk = here.find(user => user.role === 'receptionist')!;
    const fields = await currentFields(trx, location.id);
    const present = PRESENT.slice(0, nth ? 4 : undefined).map(
      ([minutes, ending]) => ({
        at: now + (minutes - nth * 9) * MINUTE,
        ending,
      }),
    );
    [...present, ...history(location, now, nth ? 5 : 10)].forEach((plot, at) =>
      stories.push({
        ...plot,
        location,
        fields,
        desk,
        host: turn(hosts, at + 1),
        person: turn(VISITORS, at + (nth && 6 + nth * 4)),
        purpose: turn(PURPOSES, at),
        stay: (25 + ((at * 37) % 130)) * MINUTE,
        wasInvited: at % 3 === 0,
      }),
    );
  }
  for (const story of stories.sort((a, b) => a.at - b.at)) {
    await playVisit(ctx, trx, story);
  }
}
