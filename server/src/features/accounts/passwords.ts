import { hash, verify } from '@node-rs/argon2';

// The library's defaults are Argon2id at the cost that OWASP advises.
export const hashPassword = (password: string) => hash(password.normalize());

export const isPassword = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize());
