import type { EndpointTable, ErrorTable } from '../core';

export const watchlistEndpoints = {} satisfies EndpointTable;

export const watchlistErrors = {} satisfies ErrorTable;
