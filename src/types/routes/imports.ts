export type ImportsParams = { ImportStaff: undefined };
