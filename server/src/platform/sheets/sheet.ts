import { MINUTE } from '@anteroom/contract';
import moment from 'moment-timezone';

export const MINUTES_A_DAY = 24 * 60;

/** What a clock on the wall showed, in minutes since 1970: a spreadsheet knows no timezones. */
export interface WallTime {
  minutes: number;
}

export type Cell = string | WallTime | null;

export interface Sheet {
  /** The name of its tab: at most 31 characters, and none of `\ / ? * [ ] :`. */
  title: string;
  headings: string[];
  /** Rows as wide as the headings, read only as fast as the file is taken. */
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

// moment's own look-up by name costs more than the rest of a cell.
const zones: Record<string, moment.MomentZone | null> = {};

export function wallTime(epochMs: number, timezone: string): WallTime {
  const zone = (zones[timezone] ??= moment.tz.zone(timezone));
  if (!zone) throw new Error(`No timezone is named ${timezone}`);
  return { minutes: Math.floor(epochMs / MINUTE - zone.utcOffset(epochMs)) };
}
