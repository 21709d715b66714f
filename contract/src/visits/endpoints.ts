import * as v from 'valibot';
import {
  DESK,
  LIMITS,
  ROLES,
  clearable,
  idParams,
  idSchema,
  instantSchema,
  textSchema,
  type EndpointTable,
  type ErrorTable,
} from '../core';
import {
  answersInputSchema,
  signedTextsSchema,
  visitorInputSchema,
} from '../forms';
import { visitDetailSchema, visitSchema } from './visit';

export const purposeSchema = textSchema(LIMITS.answer);
const noteSchema = clearable(textSchema(LIMITS.answer));

/** What the endpoints that act on one visit have in common. */
export const onVisit = {
  method: 'POST',
  params: idParams,
  reply: visitSchema,
} as const;

export const visitEndpoints = {
  registerWalkIn: {
    method: 'POST',
    path: '/visits',
    summary:
      'Register a walk-in and alert the host. A repeated Idempotency-Key returns the first visit',
    access: DESK,
    body: v.object({
      location_id: idSchema,
      host_id: idSchema,
      purpose: v.optional(purposeSchema, ''),
      visitor: visitorInputSchema,
      answers: v.optional(answersInputSchema, {}),
      signed_texts: v.optional(signedTextsSchema, {}),
      /** An earlier visit, which the desk picked as this same person's. */
      returning_visit_id: v.optional(idSchema),
    }),
    reply: visitSchema,
    status: 201,
  },
  getVisit: {
    method: 'GET',
    path: '/visits/{id}',
    summary: 'A visit with its timeline',
    access: ROLES,
    params: idParams,
    reply: visitDetailSchema,
  },
  correctVisit: {
    ...onVisit,
    method: 'PATCH',
    path: '/visits/{id}',
    summary:
      'Correct or complete details and answers. What is left out stays as it is',
    access: DESK,
    body: v.object({
      purpose: v.optional(purposeSchema),
      visitor: v.optional(v.partial(visitorInputSchema), {}),
      answers: v.optional(answersInputSchema, {}),
      signed_texts: v.optional(signedTextsSchema, {}),
    }),
  },
  decideVisit: {
    ...onVisit,
    path: '/visits/{id}/decision',
    summary: 'Accept or reject. The first decision wins',
    access: ROLES,
    body: v.object({
      decision: v.picklist(['accept', 'reject']),
      reason: noteSchema,
    }),
  },
  checkOut: {
    ...onVisit,
    path: '/visits/{id}/checkout',
    summary: 'Check a visitor out, now or at the time they left',
    access: DESK,
    body: v.object({ left_at: v.optional(instantSchema) }),
  },
  undoCheckout: {
    ...onVisit,
    path: '/visits/{id}/undo-checkout',
    summary: 'Put a visitor back on site, within ten minutes of the checkout',
    access: DESK,
  },
  cancelVisit: {
    ...onVisit,
    path: '/visits/{id}/cancel',
    summary: 'Cancel an invitation or a pending walk-in',
    access: ROLES,
    body: v.object({ note: noteSchema }),
  },
  remindHost: {
    ...onVisit,
    path: '/visits/{id}/remind',
    summary: 'Alert the host again',
    access: DESK,
  },
  changeHost: {
    ...onVisit,
    path: '/visits/{id}/host',
    summary: 'Ask another host to decide',
    access: DESK,
    body: v.object({ host_id: idSchema }),
  },
  escalateVisit: {
    ...onVisit,
    path: '/visits/{id}/escalate',
    summary: 'Ask the administrators to decide',
    access: DESK,
  },
} satisfies EndpointTable;

export const visitErrors = {
  already_handled: [409, 'Already handled'],
  wrong_status: [409, "The visit's status does not allow this"],
  held: [409, 'Needs security review'],
  undo_expired: [409, 'A checkout can be undone for ten minutes'],
  own_host: [403, 'You cannot make yourself the host'],
} satisfies ErrorTable;
