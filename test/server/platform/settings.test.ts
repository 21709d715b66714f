import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  readSettings,
  settingsSchema,
} from '../../../server/src/platform/settings';

const good = {
  DATABASE_URL: 'postgres://db.example/anteroom',
  SECRET_KEY: randomBytes(32).toString('base64'),
  PUBLIC_URL: 'https://visitors.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Front desk <desk@visitors.example>',
};
const read = changes => readSettings(settingsSchema, { ...good, ...changes });

test('sign-up closes after the first organisation unless told otherwise', () => {
  expect(read({})).toMatchObject({
    SIGN_UP: 'first',
    PUBLIC_URL: 'https://visitors.example',
  });
});

test.each(Object.keys(good))('a missing %s is named', name => {
  expect(() => read({ [name]: '' })).toThrow(`${name} is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['SECRET_KEY', 'too-short-a-secret'],
  ['PUBLIC_URL', 'http://visitors.example'],
  ['PUBLIC_URL', 'visitors.example'],
  ['SMTP_URL', 'mail.example'],
  ['MAIL_FROM', 'Front desk'],
  ['PORT', '70000'],
  ['SIGN_UP', 'yes'],
  ['TRUST_PROXY', '10.0.0.0/33'],
])('%s=%s is named, and not repeated', (name, value) => {
  expect(() => read({ [name]: value })).toThrow(
    new RegExp(`^${name} must(?!.*${value})`),
  );
});

test.each(['2', '10.0.0.0/8, ::1'])('TRUST_PROXY may be %s', TRUST_PROXY => {
  expect(read({ TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});

test('a gateway needs its secret', () => {
  expect(() => read({ PUSH_GATEWAY_URL: 'https://push.example' })).toThrow(
    'PUSH_GATEWAY_SECRET',
  );
});
