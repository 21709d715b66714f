import { runsDesk } from '@anteroom/contract';
import type { Handler } from '../feature';
import { fieldsAsAsked } from '../forms/fields';
import { findVisit, shownTo } from './read';
import { SECURITY_EVENTS } from './scope';

export const getVisit: Handler<'getVisit'> = async (
  ctx,
  { caller, params },
) => {
  const { row, visit } = await findVisit(ctx, ctx.db, caller, params.id);
  const [events, fields] = await Promise.all([
    ctx.db
      .selectFrom('visit_events as events')
      .leftJoin('users', 'users.id', 'events.actor_id')
      .select(['events.id', 'visit_id', 'actor_id', 'type', 'channel', 'at'])
      .select('users.full_name as actor_name')
      .where('visit_id', '=', visit.id)
      .orderBy('seq')
      .execute(),
    fieldsAsAsked(ctx.db, visit.location_id, row.field_revisions),
  ]);
  const seesSecurity = runsDesk(caller, visit.location_id);
  return {
    ...shownTo(caller, visit),
    events: events
      .filter(event => seesSecurity || !SECURITY_EVENTS.includes(event.type))
      .map(event => ({ ...event, at: event.at.toISOString() })),
    fields: fields.map(({ id, label, type, text }) => ({
      id,
      label,
      type,
      text,
    })),
  };
};
