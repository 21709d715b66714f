import * as v from 'valibot';

/** What is wrong with one value: a code, and after a colon the limit it names (`too_long:200`). */
export type Problem = string;
/** Problems by the dotted path of their value (`visitor.full_name`). */
export type Problems = Record<string, Problem>;

export type Checked<Value> =
  | { value: Value; problems?: undefined }
  | { value?: undefined; problems: Problems };

export function splitProblem(problem: Problem) {
  const [code = 'invalid', limit] = problem.split(':');
  return { code, limit: limit === undefined ? undefined : Number(limit) };
}

// Valibot's own messages quote the input, which may be personal.
const plainProblem = (issue: v.BaseIssue<unknown>) =>
  issue.input === undefined || issue.input === '' ? 'required' : 'invalid';

const MOST_PROBLEMS = 200;

/** Reads input by a schema, for forms and requests alike. */
export function check<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): Checked<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, input, {
    abortPipeEarly: true,
    message: plainProblem,
  });
  if (result.success) return { value: result.output };
  const problems: Problems = {};
  for (const issue of result.issues.slice(0, MOST_PROBLEMS)) {
    problems[v.getDotPath(issue) ?? 'body'] ??= issue.message;
  }
  return { problems };
}
