import { isUtf8 } from 'node:buffer';
import chardet from 'chardet';
import type { FastifyError, FastifyRequest } from 'fastify';
import iconv from 'iconv-lite';
import { Refusal, invalidInput } from '../../platform/http';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';
import { listTooLong } from './sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
const SAMPLE_BYTES = 256 * 1024;

function refuseIfTooLarge(error: FastifyError): undefined {
  if (error.statusCode === 413) throw new Refusal('file_too_large');
}

async function uploadedBytes(request: FastifyRequest) {
  const part = await request.file().catch(refuseIfTooLarge);
  const bytes = await part?.toBuffer().catch(refuseIfTooLarge);
  // `toBuffer` overlooks a cut that falls between two chunks.
  if (part?.file.truncated) throw new Refusal('file_too_large');
  if (!bytes) throw invalidInput({ file: 'required' });
  return bytes;
}

/** Decoding megabytes takes seconds, so a list far past its limit is told from its bytes. */
const linesWithAddress = (bytes: Buffer) =>
  bytes.toString('latin1').match(/@.*/g)?.length ?? 0;

/** Guessing from megabytes takes seconds too, so it is done around the first letter outside ASCII. */
function encodingOf(bytes: Buffer) {
  const isWide = bytes.includes(0);
  if (!isWide && isUtf8(bytes)) return 'utf8';
  const telling = isWide ? 0 : bytes.toString('latin1').search(/[\x80-\xff]/);
  const sample = bytes.subarray(
    Math.max(0, telling - SAMPLE_BYTES / 2),
    telling + SAMPLE_BYTES / 2,
  );
  return chardet.detect(sample) ?? '';
}

/** The rows of the request's file, whatever its name claims it to be. */
export async function readUpload(request: FastifyRequest, mostPeople: number) {
  const bytes = await uploadedBytes(request);
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readWorkbook(bytes, mostPeople);
  }
  if (linesWithAddress(bytes) > 2 * mostPeople) throw listTooLong(mostPeople);
  const encoding = encodingOf(bytes);
  if (!iconv.encodingExists(encoding)) throw new Refusal('list_unreadable');
  return readDelimited(iconv.decode(bytes, encoding), mostPeople);
}
