export type SecurityParams = Record<never, never>;
