import type { Answers } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';
import { putDrawingsBack, takeDrawings } from './drawings';
import type { StoredDetails } from './visitors';

/** All that is personal in a visit. But for drawings it is one ciphertext, as setting up a decryption costs more than its bytes. */
export interface VisitRecord {
  /** A copy of the visitor's row, which never changes: a correction makes a new one. */
  visitor: StoredDetails | null;
  purpose: string;
  answers: Answers;
  rejected_reason?: string | null;
  cancel_note?: string | null;
}

/** The stored form. Keys would double its size; a new value goes at the end. */
const pack = ({ visitor, ...record }: VisitRecord) =>
  [
    visitor &&
      ([
        visitor.full_name,
        visitor.company,
        visitor.email,
        visitor.phone,
        visitor.id_number,
      ] as const),
    record.purpose,
    record.answers,
    record.rejected_reason ?? null,
    record.cancel_note ?? null,
  ] as const;

const PURGED = pack({ visitor: null, purpose: '', answers: {} });

interface SealedRecord {
  id: string;
  record_encrypted: Buffer | null;
  /** Where this is not read, drawn signatures open blank. */
  drawings_encrypted?: Buffer | null;
}

export function openRecord(
  cipher: Cipher,
  { id, record_encrypted, drawings_encrypted }: SealedRecord,
): Required<VisitRecord> {
  const [details, purpose, answers, rejected_reason, cancel_note] =
    record_encrypted
      ? cipher.open<typeof PURGED>(id, record_encrypted)
      : PURGED;
  if (drawings_encrypted)
    putDrawingsBack(cipher, id, answers, drawings_encrypted);
  const visitor = details && {
    full_name: details[0],
    company: details[1],
    email: details[2],
    phone: details[3],
    id_number: details[4],
  };
  return { visitor, purpose, answers, rejected_reason, cancel_note };
}

export function sealRecord(
  cipher: Cipher,
  visitId: string,
  record: VisitRecord,
) {
  const { answers, drawings_encrypted } = takeDrawings(
    cipher,
    visitId,
    record.answers,
  );
  return {
    record_encrypted: cipher.seal(visitId, pack({ ...record, answers })),
    drawings_encrypted,
  };
}
