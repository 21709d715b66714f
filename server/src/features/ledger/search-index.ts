import type { VisitStatus } from '@anteroom/contract';
import { sql, type SqlBool } from 'kysely';

// Conditions worded as the index `visits_search` is, which PostgreSQL needs in order to use it.

export const holdsTerms = (terms: number[]) =>
  sql<SqlBool>`visits.search_terms @> ${terms}`;

export const hasLocationOrHost = (ids: string[]) =>
  sql<SqlBool>`array[visits.location_id, visits.host_id] && ${ids}`;

export const hasStatus = (statuses: VisitStatus[]) =>
  sql<SqlBool>`array[visits.status] && ${statuses}`;
