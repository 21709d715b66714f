import * as v from 'valibot';
import { idSchema } from '../core';

const PREFIX = 'vms-badge:';

/** A badge names its visit and admits no one, so its code needs no secret. */
export const badgeCode = (visitId: string) => PREFIX + visitId;

/** Null for any other code. */
export function visitIdOnBadge(code: string): string | null {
  const id = v.safeParse(idSchema, code.slice(PREFIX.length));
  return code.startsWith(PREFIX) && id.success ? id.output : null;
}
