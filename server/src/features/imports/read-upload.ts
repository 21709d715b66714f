import chardet from 'chardet';
import type { FastifyError, FastifyRequest } from 'fastify';
import iconv from 'iconv-lite';
import { Refusal, invalidInput } from '../../platform/http';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

async function uploadedBytes(request: FastifyRequest) {
  const bytes = await request
    .file()
    .then(file => file?.toBuffer())
    .catch((error: FastifyError) => {
      if (error.statusCode === 413) throw new Refusal('file_too_large');
    });
  if (!bytes) throw invalidInput({ file: 'required' });
  return bytes;
}

/** The rows of the request's file, whatever its name claims it to be. */
export async function readUpload(request: FastifyRequest, mostPeople: number) {
  const bytes = await uploadedBytes(request);
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) {
    return readWorkbook(bytes, mostPeople);
  }
  const encoding = chardet.detect(bytes) ?? '';
  if (!iconv.encodingExists(encoding)) throw new Refusal('list_unreadable');
  return readDelimited(iconv.decode(bytes, encoding), mostPeople);
}
