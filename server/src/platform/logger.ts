import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export type { Logger } from 'pino';

// Messages of database and SMTP errors quote values, so only an error's kind and place are logged.
function describeError(error: Error & { code?: string; constraint?: string }) {
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack?.match(/^ +at .*$/gm)?.map(line => line.trim()),
  };
}

export const createLogger = (
  level: LevelWithSilent = 'info',
  destination?: DestinationStream,
) =>
  pino(
    {
      level,
      serializers: { err: describeError },
      hooks: {
        // Given a bare error, pino would make its message the line's.
        logMethod(given, write) {
          const [err]: unknown[] = given;
          if (err instanceof Error) write.call(this, { err }, 'error');
          else write.apply(this, given);
        },
      },
    },
    destination,
  );
