export type GroupsParams = Record<never, never>;
