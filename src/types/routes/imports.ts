export type ImportsParams = Record<never, never>;
