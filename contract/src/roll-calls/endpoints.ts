import type { EndpointTable, ErrorTable } from '../core';

export const rollCallEndpoints = {} satisfies EndpointTable;

export const rollCallErrors = {} satisfies ErrorTable;
