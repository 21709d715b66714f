import {
  errors,
  splitProblem,
  type Checked,
  type ErrorCode,
  type ErrorReply,
  type Problems,
} from '@anteroom/contract';

/** Thrown to answer a request with one of the contract's error codes. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: ErrorReply;

  constructor(code: ErrorCode, extra: Partial<ErrorReply> = {}) {
    const [status, message] = errors[code];
    super(message);
    this.status = status;
    this.reply = { code, message, ...extra };
  }
}

export function invalidInput(fields: Problems) {
  const message = Object.entries(fields)
    .slice(0, 5)
    .map(([path, problem]) => {
      const { code, limit } = splitProblem(problem);
      const named = limit === undefined ? '' : ` (the limit is ${limit})`;
      return `${path}: ${code.replaceAll('_', ' ')}${named}`;
    })
    .join('; ');
  return new Refusal('invalid_input', { message, fields });
}

/** The checked value, or a 400 that names each problem. */
export function valid<Value>(checked: Checked<Value>): Value {
  if (checked.problems) throw invalidInput(checked.problems);
  return checked.value;
}

/** For `executeTakeFirstOrThrow(notFound)`. */
export const notFound = () => new Refusal('not_found');
