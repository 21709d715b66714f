import { type FormField, VISITOR_KEYS } from '@anteroom/contract';
import type { ScannedDetails } from './reading';

/** The scanned details that the form asks for and nobody has typed yet. */
export function detailsToFill(
  scanned: ScannedDetails,
  fields: Pick<FormField, 'ocr_key'>[],
  typed: ScannedDetails,
): ScannedDetails {
  const keys = VISITOR_KEYS.filter(
    key =>
      scanned[key] &&
      !typed[key]?.trim() &&
      fields.some(field => field.ocr_key === key),
  );
  return Object.fromEntries(keys.map(key => [key, scanned[key]]));
}
