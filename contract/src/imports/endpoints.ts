import type { EndpointTable, ErrorTable } from '../core';

export const importEndpoints = {} satisfies EndpointTable;

export const importErrors = {} satisfies ErrorTable;
