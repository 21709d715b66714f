import 'react-native-get-random-values';
import type { Random } from '../random';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** 128 bits from the system's secure generator, in hex. */
export function randomId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

export const random: Random = {
  // The two fixed digits name the UUID's version and variant.
  uuid: () =>
    randomId().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
};
