import { randomUUID } from 'node:crypto';
import {
  DAY,
  HOUR,
  MINUTE,
  expiryOf,
  fold,
  type Answers,
  type Location,
} from '@anteroom/contract';
import type { Context, Member } from '../../server/src/features/context';
import type { FieldRevision } from '../../server/src/features/forms/fields';
import { issueToken } from '../../server/src/features/invites/tokens';
import { moveVisits, type Move } from '../../server/src/features/visits/change';
import { createVisits } from '../../server/src/features/visits/create';
import type { Db } from '../../server/src/platform/database';

export type Ending =
  | 'invited'
  | 'pending'
  | 'rejected'
  | 'checked_in'
  | 'checked_out'
  | 'cancelled'
  | 'expired';

export interface Story {
  /** When the visitor arrives, or is due. */
  at: number;
  ending: Ending;
  stay: number;
  wasInvited: boolean;
  location: Location;
  fields: FieldRevision[];
  desk: Member;
  host: Member;
  person: [name: string, company: string];
  purpose: string;
}

const firstWord = (text: string) => fold(text).split(' ')[0];

function entryOf({ person: [full_name, company], fields }: Story) {
  const answers: Answers = {};
  for (const { id, type, options, ocr_key, required } of fields) {
    if (ocr_key !== 'none' || !required) continue;
    answers[id] = type === 'checkbox' || (options[0] ?? full_name);
  }
  const digits = String(full_name.length * company.length * 7919).slice(-4);
  const visitor = {
    full_name,
    company,
    email: `${firstWord(full_name)}@${firstWord(company)}.example`,
    phone: `+447700900${digits.slice(1)}`,
    id_number: fields.some(field => field.ocr_key === 'id_number')
      ? `P530${digits}`
      : null,
  };
  return { visitor, form: { answers, fields } };
}

async function insertInvite(ctx: Context, trx: Db, story: Story) {
  const start = Math.round(story.at / (30 * MINUTE)) * 30 * MINUTE;
  const scheduled_end = new Date(start + HOUR);
  const id = randomUUID();
  const { org_id } = story.host;
  await trx
    .insertInto('invites')
    .values({
      id,
      org_id,
      ...issueToken(await ctx.keys.of(trx, org_id), id),
      expires_at: expiryOf(scheduled_end),
      send_status: 'sent',
      sent_at: ctx.clock.now(),
    })
    .execute();
  return { invite_id: id, scheduled_start: new Date(start), scheduled_end };
}

/** Takes one visit down the server's own road, with the clock set back and no mail sent. */
export async function playVisit(live: Context, trx: Db, story: Story) {
  const { at, ending, desk, host } = story;
  const when = (time: number): Context => ({
    ...live,
    clock: { now: () => new Date(time) },
    followVisits: async () => {},
  });
  const isInvite =
    ['invited', 'cancelled', 'expired'].includes(ending) ||
    (story.wasInvited && ending.startsWith('checked'));
  const created = when(
    isInvite ? Math.min(at, live.clock.now().getTime()) - 2 * DAY : at,
  );
  const [visit] = await createVisits(created, trx, isInvite ? host : desk, [
    {
      ...entryOf(story),
      purpose: story.purpose,
      visits: [
        {
          source: isInvite ? 'invite' : 'walk_in',
          location_id: story.location.id,
          host_id: host.id,
          ...(isInvite && (await insertInvite(created, trx, story))),
        },
      ],
    },
  ]);
  const step = (time: number, actor: Member | null, move: Move) =>
    moveVisits(
      when(time),
      trx,
      { ids: [visit!.id], from: ['invited', 'pending', 'checked_in'] },
      { ...move, actorId: actor?.id ?? null },
    );

  if (!isInvite) await step(at, null, { event: 'notified', channel: 'app' });
  if (ending === 'invited' || ending === 'pending') return;
  if (ending !== 'checked_in' && ending !== 'checked_out') {
    const after = { rejected: MINUTE, cancelled: -HOUR, expired: 3 * HOUR };
    await step(at + after[ending], ending === 'expired' ? null : host, {
      event: ending,
      set: { status: ending },
    });
    return;
  }

  const entered = new Date(at + MINUTE);
  await step(at + MINUTE, isInvite ? desk : host, {
    event: isInvite ? 'checked_in' : 'accepted',
    channel: isInvite ? 'qr' : undefined,
    set: { status: 'checked_in', approved_at: entered, checked_in_at: entered },
  });
  if (ending === 'checked_in') return;
  const left = new Date(at + story.stay);
  await step(at + story.stay, desk, {
    event: 'checked_out',
    set: { status: ending, checked_out_at: left, checkout_recorded_at: left },
  });
}
