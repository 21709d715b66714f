import { ApiError, type CallOptions } from '../../services/api';
import { useDevice } from '../services';

/** One form's tries at creating something. */
export interface Attempt {
  key: string;
  /** The requests that may have arrived although no answer came. */
  unanswered: string[];
}

const wasRefused = (error: unknown) =>
  error instanceof ApiError && !!error.status && error.status < 500;

/**
 * Sends every try of a form under one key, edited or not, so that it creates one thing.
 * The reply may then be that of an earlier wording: those are returned as `rivals`.
 */
export function useSendOnce(keep: (attempt: Attempt) => void) {
  const { random } = useDevice();

  return async <Body, Reply>(
    earlier: Attempt | null,
    body: Body,
    send: (input: { body: Body; options: CallOptions }) => Promise<Reply>,
  ) => {
    const attempt = earlier ?? { key: random.uuid(), unanswered: [] };
    const request = JSON.stringify(body);
    const others = attempt.unanswered.filter(other => other !== request);
    keep({ ...attempt, unanswered: [...others, request] });
    try {
      return {
        reply: await send({ body, options: { idempotencyKey: attempt.key } }),
        rivals: others.map((other): Body => JSON.parse(other)),
      };
    } catch (error) {
      if (wasRefused(error)) {
        keep(attempt);
      }
      throw error;
    }
  };
}
