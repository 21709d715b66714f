import {
  asksForDecision,
  asksIfLeft,
  type AlertKind,
} from '@anteroom/contract';
import type { Context } from '../context';
import { concerns, lapsesAt, readAlert } from './read';
import type { AlertRow } from './tables';

const PURPOSE = 'alert link';

export type Choice = 'accept' | 'reject' | 'left';

/** What an alert's mail lets its reader answer without signing in. */
export function choicesOf(kind: AlertKind): Choice[] {
  if (asksForDecision(kind)) return ['accept', 'reject'];
  return asksIfLeft(kind) ? ['left'] : [];
}

/** It names one alert, and so one subject and one person. Its own expiry is signed, so a reminder does not prolong it. */
export function linkTo(ctx: Context, alert: AlertRow, choice: Choice) {
  const token = ctx.keys.server.sign(PURPOSE, `${alert.id}.${lapsesAt(alert)}`);
  return `${ctx.publicUrl}/answer/${token}?choice=${choice}`;
}

/** Undefined if the link is not ours, has lapsed, or its visit has passed to someone else. */
export async function alertOfLink(ctx: Context, token: string) {
  const [id, goodUntil] =
    ctx.keys.server.verify(PURPOSE, token)?.split('.') ?? [];
  if (!id || Number(goodUntil) <= ctx.clock.now().getTime()) return undefined;
  const alert = await readAlert(ctx, id);
  return alert && concerns(alert) ? alert : undefined;
}
