import type { EndpointTable, ErrorTable } from '../core';

export const retentionEndpoints = {} satisfies EndpointTable;

export const retentionErrors = {} satisfies ErrorTable;
