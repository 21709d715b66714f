import * as v from 'valibot';
import {
  ADMINS,
  LIMITS,
  idParams,
  idSchema,
  lineSchema,
  listOf,
  pageQuery,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import { exportFormatSchema } from '../ledger';
import { locationSchema } from '../locations';
import { visitSchema } from '../visits';

const MOST_DAYS = 3_650;
export const MOST_TICKED_VISITS = 5_000;

const NOT_DAYS = `not_days:${MOST_DAYS}`;
export const retentionDaysSchema = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(Number),
  v.integer(NOT_DAYS),
  v.minValue(1, NOT_DAYS),
  v.maxValue(MOST_DAYS, NOT_DAYS),
);

const tickedVisitsSchema = v.object({
  visit_ids: v.pipe(
    v.array(idSchema),
    v.nonEmpty('required'),
    v.maxLength(MOST_TICKED_VISITS, `too_many:${MOST_TICKED_VISITS}`),
  ),
});
const countSchema = v.object({ count: v.number() });

export const retentionEndpoints = {
  previewRetention: {
    method: 'GET',
    path: '/locations/{id}/retention/preview',
    summary: 'How many visits would lose their personal details at once',
    access: ADMINS,
    params: idParams,
    query: v.object({ days: retentionDaysSchema }),
    reply: countSchema,
  },
  setRetention: {
    method: 'PUT',
    path: '/locations/{id}/retention',
    summary:
      'Set after how many days finished visits lose their personal details. Null turns it off',
    access: ADMINS,
    params: idParams,
    body: v.object({ days: v.nullable(retentionDaysSchema) }),
    reply: locationSchema,
  },
  findPersonalData: {
    method: 'GET',
    path: '/personal-data',
    summary: "Visits by their visitor's name, e-mail or phone, newest first",
    access: ADMINS,
    query: v.object({ q: lineSchema(LIMITS.email), ...pageQuery }),
    reply: listOf(visitSchema),
  },
  selectPersonalData: {
    method: 'POST',
    path: '/personal-data/selections',
    summary: "Choose visits to export, in place of the caller's last choice",
    access: ADMINS,
    body: tickedVisitsSchema,
    reply: idParams,
    status: 201,
  },
  exportPersonalData: {
    method: 'GET',
    path: '/personal-data/selections/{id}',
    summary: 'The chosen visits as a CSV or XLSX file',
    access: ADMINS,
    params: idParams,
    query: v.object({ format: exportFormatSchema }),
    reply: 'file',
  },
  erasePersonalData: {
    method: 'POST',
    path: '/personal-data/erase',
    summary: 'Erase these visits, whether past, present or to come',
    access: ADMINS,
    body: tickedVisitsSchema,
    reply: countSchema,
  },
} satisfies EndpointTable;

export const retentionErrors = {} satisfies ErrorTable;
