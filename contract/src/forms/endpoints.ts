import * as v from 'valibot';
import { ADMINS, ROLES, idParams, type EndpointTable } from '../core';
import { formDesignSchema } from './design';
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
  saveForm: {
    method: 'PUT',
    path: '/locations/{id}/form',
    summary: "Replace a location's form. Past answers keep their wording",
    access: ADMINS,
    params: idParams,
    body: formDesignSchema,
    reply: formSchema,
  },
} satisfies EndpointTable;
