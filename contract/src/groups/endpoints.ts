import type { EndpointTable, ErrorTable } from '../core';

export const groupEndpoints = {} satisfies EndpointTable;

export const groupErrors = {} satisfies ErrorTable;
