import {
  HOUR,
  MINUTE,
  addDays,
  checkSchedule,
  defaultWindow,
  scanRefusal,
  slotOf,
  slotsOf,
  visitMeantNow,
  WEEKDAYS,
  type Schedule,
  type Slot,
  type VisitStatus,
} from '@anteroom/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const RUNS = { seed: 20270314, numRuns: 600 };

// Days on which the clocks changed; in Santiago, Havana and Beirut, at midnight. They lie in the past, where
// every release of the timezone data agrees.
const CHANGES = {
  'Europe/Berlin': ['2024-03-31', '2024-10-27'],
  'America/Los_Angeles': ['2024-03-10', '2024-11-03'],
  'America/Santiago': ['2024-04-07', '2024-09-08'],
  'America/Havana': ['2024-03-10', '2024-11-03'],
  'Asia/Beirut': ['2024-03-31', '2024-10-27'],
  'Australia/Lord_Howe': ['2024-04-07', '2024-10-06'],
  'Asia/Kathmandu': ['2023-12-31'],
  'Pacific/Kiritimati': ['2024-02-29'],
  'Pacific/Pago_Pago': ['2024-06-30'],
};

/** `YYYY-MM-DD HH:mm` by Intl, which shares no code with the rules. */
const places = Object.entries(CHANGES).flatMap(([timeZone, days]) => {
  const { format: wallClock } = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return days.flatMap(day =>
    [-1, 0, 1].map(by => ({ timeZone, wallClock, date: addDays(day, by) })),
  );
});

const anyPlace = fc.constantFrom(...places);
const anyTime = fc
  .nat(47)
  .map(halves => new Date(halves * 30 * MINUTE).toISOString().slice(11, 16));
const anyShift = fc
  .tuple(fc.integer({ min: -60, max: 60 }), fc.constantFrom(-1, 0, 1))
  .map(([halves, ms]) => halves * 30 * MINUTE + ms);

const visitAt = (slot: Slot, timezone: string) => ({
  status: 'invited' as VisitStatus,
  held: false,
  scheduled_start: slot.scheduled_start.toISOString(),
  scheduled_end: slot.scheduled_end.toISOString(),
  location: { id: 'here', name: 'HQ', timezone },
  host: { active: true },
});

test('an invitation admits on its local day, until two hours past its end', () => {
  const seen = new Set<string | null>();
  fc.assert(
    fc.property(
      anyPlace,
      anyTime,
      anyTime,
      anyShift,
      (place, start, end, shift) => {
        const { timeZone, wallClock, date } = place;
        const slot = slotOf({ date, start, end }, timeZone).value;
        fc.pre(slot !== undefined);
        expect(wallClock(slot.scheduled_start)).toBe(`${date} ${start}`);
        expect(wallClock(slot.scheduled_end)).toBe(
          `${addDays(date, end < start ? 1 : 0)} ${end}`,
        );

        const now = new Date(+slot.scheduled_start + shift);
        const byDay = wallClock(now).startsWith(date) ? null : 'wrong_day';
        const isLate = +now - +slot.scheduled_end > 2 * HOUR;
        const refusal = scanRefusal(visitAt(slot, timeZone), 'here', now);
        expect(refusal).toBe(isLate ? 'invite_expired' : byDay);
        seen.add(refusal);
      },
    ),
    RUNS,
  );
  expect(seen).toEqual(new Set([null, 'wrong_day', 'invite_expired']));
});

test('of several reasons to refuse, the weightiest is given', () => {
  const slot = slotOf(
    { date: '2027-05-03', start: '09:00', end: '10:00' },
    'UTC',
  );
  const visit = { ...visitAt(slot.value!, 'UTC'), host: { active: false } };
  const scan = (status: VisitStatus, day: string, desk = 'here') =>
    scanRefusal({ ...visit, status }, desk, new Date(`2027-05-${day}T09:00Z`));

  expect(scan('checked_in', '04', 'there')).toBe('wrong_location');
  expect(scan('checked_in', '04')).toBe('already_checked_in');
  expect(scan('cancelled', '04')).toBe('invite_cancelled');
  expect(scan('checked_out', '04')).toBe('invite_used');
  expect(scan('invited', '04')).toBe('invite_expired');
  expect(scan('invited', '02')).toBe('wrong_day');
  expect(scan('invited', '03')).toBe('host_inactive');
});

test("a series' code means today's visit, else the next, else the last", () => {
  const anyDays = fc.subarray(WEEKDAYS, { minLength: 1 });
  fc.assert(
    fc.property(
      anyPlace,
      anyDays,
      fc.nat(14 * 48),
      (place, weekdays, halves) => {
        const { timeZone, wallClock } = place;
        const date = addDays(place.date, -4);
        const repeat = { weekdays, until: addDays(date, 8) };
        const now = new Date(Date.parse(date) + (halves - 96) * 30 * MINUTE);
        const dayOf = (instant: Date) => wallClock(instant).slice(0, 10);
        const schedule = { date, start: '09:00', end: '17:00', repeat };
        // No one ever checked out.
        const visits = slotsOf(schedule, timeZone).value!.map(slot => ({
          ...slot,
          status: (slot.scheduled_start < now
            ? 'checked_in'
            : 'invited') as VisitStatus,
        }));
        expect(visitMeantNow(visits, timeZone, now)).toBe(
          visits.find(visit => dayOf(visit.scheduled_start) >= dayOf(now)) ??
            visits.at(-1),
        );
      },
    ),
    RUNS,
  );
});

test('the morning after a night shift means that shift, and the evening the next', () => {
  const nights: Schedule = {
    date: '2027-05-03',
    start: '22:00',
    end: '06:00',
    repeat: { weekdays: WEEKDAYS, until: '2027-05-04' },
  };
  const [monday, tuesday] = slotsOf(nights, 'UTC').value!;
  const visits = [
    { ...monday!, status: 'checked_in' as const },
    { ...tuesday!, status: 'invited' as const },
  ];
  const at = (time: string) =>
    visitMeantNow(visits, 'UTC', new Date(`2027-05-04T${time}Z`));
  expect(at('06:05')).toBe(visits[0]);
  expect(at('21:50')).toBe(visits[1]);
});

test('a time that the clocks skip is refused, and one that occurs twice means the first', () => {
  const inNewYork = (date: string, start: string) =>
    slotOf({ date, start, end: '04:00' }, 'America/New_York');
  expect(inNewYork('2027-03-14', '02:30').problems).toEqual({
    start: 'skipped_time',
  });
  expect(inNewYork('2027-11-07', '01:30').value?.scheduled_start).toEqual(
    new Date('2027-11-07T05:30Z'),
  );
});

test.each([
  ['2027-05-03T09:05Z', 'Europe/London', '2027-05-03', '10:30', '11:30'],
  ['2027-05-03T09:05Z', 'Asia/Kathmandu', '2027-05-03', '15:00', '16:00'],
  ['2027-05-03T23:10Z', 'UTC', '2027-05-03', '23:30', '00:30'],
  ['2027-05-03T23:40Z', 'UTC', '2027-05-04', '00:00', '01:00'],
])(
  'at %s in %s the next half hour is suggested',
  (now, zone, date, start, end) => {
    expect(defaultWindow(new Date(now), zone)).toEqual({ date, start, end });
  },
);

test('a series reaches a year ahead and no further', () => {
  const until = (last: string, guests?: number) =>
    checkSchedule(
      {
        date: '2027-05-03',
        start: '09:00',
        end: '10:00',
        repeat: { weekdays: WEEKDAYS, until: last },
      },
      'UTC',
      new Date('2027-05-01'),
      guests,
    );
  expect(until('2028-05-03').value).toHaveLength(367);
  expect(until('2028-05-04').problems).toEqual({
    'repeat.until': 'over_a_year',
  });
  expect(until('2027-05-02').problems).toEqual({ 'repeat.until': 'no_dates' });
  expect(until('2028-05-03', 9).problems).toEqual({
    'repeat.until': 'too_many_visits:3000',
  });
});
