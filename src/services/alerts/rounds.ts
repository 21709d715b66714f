import type { Alert } from '@anteroom/contract';

/** Names one raising of an alert. A reminder makes another. */
export const roundKey = ({ id, round }: Alert) => `${id}:${round}`;

export const roundInput = ({ id, round }: Alert) => ({
  params: { id },
  body: { round },
});
