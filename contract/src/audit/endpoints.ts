import type { EndpointTable, ErrorTable } from '../core';

export const auditEndpoints = {} satisfies EndpointTable;

export const auditErrors = {} satisfies ErrorTable;
