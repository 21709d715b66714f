export type RollCallParams = Record<never, never>;
