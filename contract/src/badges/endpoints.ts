import type { EndpointTable, ErrorTable } from '../core';

export const badgeEndpoints = {} satisfies EndpointTable;

export const badgeErrors = {} satisfies ErrorTable;
