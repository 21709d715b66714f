import * as v from 'valibot';
import { ROLES, idParams, type EndpointTable } from '../core';
import { formFieldSchema } from './field';

const formSchema = v.object({ items: v.array(formFieldSchema) });

export const formEndpoints = {
  getForm: {
    method: 'GET',
    path: '/locations/{id}/form',
    summary: "A location's check-in form",
    access: ROLES,
    params: idParams,
    reply: formSchema,
  },
} satisfies EndpointTable;
