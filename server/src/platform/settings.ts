import { isIP } from 'node:net';
import * as v from 'valibot';
import { StartupError } from './startup-error';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const urlWith = (protocols: string[], message: string) =>
  v.pipe(
    v.string(),
    v.check(
      text => URL.canParse(text) && protocols.includes(new URL(text).protocol),
      message,
    ),
  );

const secureUrl = v.pipe(
  urlWith(['https:', 'http:'], 'must be an https:// address'),
  v.check(text => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || LOOPBACK.test(hostname);
  }, 'must use HTTPS unless its host is loopback'),
);

const secretKeySchema = v.pipe(
  v.string(),
  v.regex(
    /^[A-Za-z0-9+/]{43}=?$/,
    'must be 32 random bytes in base64 (openssl rand -base64 32)',
  ),
  v.transform(text => Buffer.from(text, 'base64')),
);

function isProxyAddress(text: string) {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const mostBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return Number(bits) >= 1 && Number(bits) <= mostBits;
}

const trustProxySchema = v.pipe(
  v.string(),
  v.check(
    text =>
      /^(true|false|loopback|\d+)$/.test(text) ||
      text.split(',').every(entry => isProxyAddress(entry.trim())),
    "must be the proxies' addresses with commas between, or their number",
  ),
);

/** What the operator's commands need too. */
export const databaseSettings = {
  DATABASE_URL: v.pipe(
    v.string(),
    v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  ),
  SECRET_KEY: secretKeySchema,
};

const settingsEntries = {
  ...databaseSettings,
  PUBLIC_URL: v.pipe(
    secureUrl,
    v.check(text => new URL(text).pathname === '/', 'must have no path'),
    v.transform(text => new URL(text).origin),
  ),
  SMTP_URL: urlWith(['smtp:', 'smtps:'], 'must be an smtp(s):// address'),
  MAIL_FROM: v.pipe(
    v.string(),
    v.regex(/^.*[^\s<]@[^\s>]+>?$/, 'must be an e-mail address'),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(
    v.pipe(
      v.string(),
      v.digits('must be a port number'),
      v.transform(Number),
      v.maxValue(65_535, 'must be a port number'),
    ),
    '3000',
  ),
  TRUST_PROXY: v.optional(trustProxySchema),
  SIGN_UP: v.optional(
    v.picklist(['first', 'open'], 'must be "first" or "open"'),
    'first',
  ),
  PUSH_GATEWAY_URL: v.optional(secureUrl),
  PUSH_GATEWAY_SECRET: v.optional(v.string()),
};

export const settingsSchema = v.pipe(
  v.object(settingsEntries),
  v.forward(
    v.check(
      given => !given.PUSH_GATEWAY_URL || Boolean(given.PUSH_GATEWAY_SECRET),
      'is required with PUSH_GATEWAY_URL',
    ),
    ['PUSH_GATEWAY_SECRET'],
  ),
);

export function readSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const given = Object.entries(env).filter(([, value]) => value);
  const result = v.safeParse(schema, Object.fromEntries(given), {
    abortPipeEarly: true,
    message: 'is required',
  });
  if (result.success) return result.output;
  throw new StartupError(
    result.issues
      .map(issue => `${v.getDotPath(issue)} ${issue.message}`)
      .join('\n'),
  );
}
