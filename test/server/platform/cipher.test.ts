import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { Cipher } from '../../../server/src/platform/crypto';

const cipher = new Cipher(randomBytes(32));

test('a ciphertext opens only for its own row and key, and only whole', () => {
  const sealed = cipher.seal('row 1', { name: 'Zoë 李' });
  expect(cipher.open('row 1', sealed)).toEqual({ name: 'Zoë 李' });
  expect(() => cipher.open('row 2', sealed)).toThrow();
  expect(() => cipher.open('row 1', sealed.subarray(0, -1))).toThrow();
  expect(() => new Cipher(randomBytes(32)).open('row 1', sealed)).toThrow();
});

test('a signature holds for one text and one purpose', () => {
  const signed = cipher.sign('link', 'a.b');
  expect(cipher.verify('link', signed)).toBe('a.b');
  expect(cipher.verify('token', signed)).toBeNull();
  expect(cipher.verify('link', signed.replace('a.b', 'a.c'))).toBeNull();
  expect(cipher.verify('link', '')).toBeNull();
});
