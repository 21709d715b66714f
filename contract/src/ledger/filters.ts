import * as v from 'valibot';
import { dateSchema, idSchema, lineSchema } from '../core';
import { VISIT_STATUSES } from '../visits';
import { PERIODS } from './periods';

export const visitFiltersSchema = v.object({
  q: v.optional(lineSchema()),
  /** One status, or several with commas between. */
  status: v.optional(
    v.pipe(
      lineSchema(),
      v.transform(list => list.split(',')),
      v.array(v.picklist(VISIT_STATUSES)),
    ),
  ),
  location_id: v.optional(idSchema),
  host_id: v.optional(idSchema),
  group_id: v.optional(idSchema),
  invite_id: v.optional(idSchema),
  from: v.optional(dateSchema),
  to: v.optional(dateSchema),
  /** In place of dates, since today differs from one location to the next. */
  period: v.optional(v.picklist(PERIODS)),
  waiting_on: v.optional(v.literal('me')),
});
export type VisitFilters = v.InferOutput<typeof visitFiltersSchema>;

export const rangeProblems = ({
  from,
  to,
}: Pick<VisitFilters, 'from' | 'to'>) =>
  from && to && from > to ? { to: 'before_from' } : undefined;
