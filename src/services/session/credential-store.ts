import type { Secrets } from '../../device';
import { ApiError } from '../api';

const SECRET_NAME = 'credentials';

export interface Credentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** By this device's clock, as is `endsAt`. */
  receivedAt: number;
  /** When a brief sign-in ends. Kept here so that it ends offline too. */
  endsAt: number | null;
}

function locked(): never {
  throw new ApiError('storage_locked');
}

export const createCredentialStore = (secrets: Secrets) => ({
  async read(): Promise<Credentials | null> {
    const stored = await secrets.get(SECRET_NAME).catch(locked);
    return stored === null ? null : JSON.parse(stored);
  },
  write: (credentials: Credentials) =>
    secrets.set(SECRET_NAME, JSON.stringify(credentials)).catch(locked),
  remove: () => secrets.remove(SECRET_NAME).catch(locked),
  onChangeElsewhere: (listener: () => void) =>
    secrets.onChangeElsewhere(name => {
      if (name === SECRET_NAME) listener();
    }),
});
