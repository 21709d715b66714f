import type { EndpointTable, ErrorTable } from '../core';

export const inviteEndpoints = {} satisfies EndpointTable;

export const inviteErrors = {} satisfies ErrorTable;
