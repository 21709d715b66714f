import type { EndpointTable, ErrorTable } from '../core';

export const alertEndpoints = {} satisfies EndpointTable;

export const alertErrors = {} satisfies ErrorTable;
