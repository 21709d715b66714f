import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { expect, test } from 'vitest';
import { createHttp } from '../../../server/src/platform/http';
import { createLogger } from '../../../server/src/platform/logger';

function recordErrors() {
  const lines: string[] = [];
  return {
    lines,
    log: createLogger('error', { write: line => lines.push(line) }),
  };
}

test('a client that leaves before its reply is no error', async () => {
  const { lines, log } = recordErrors();
  const http = await createHttp({ publicUrl: 'http://127.0.0.1' }, log);
  const client = new AbortController();
  const reply = new PassThrough().once('resume', () => client.abort());
  http.post('/slow', async () => reply);
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const closed = once(reply, 'close');

  await expect(
    fetch(`${url}/slow`, {
      method: 'POST',
      body: 'text',
      signal: client.signal,
    }),
  ).rejects.toThrow('aborted');
  await closed;
  await http.close();

  expect(lines).toEqual([]);
});

test('an error that a library logs loses its message, which may quote a value', () => {
  const { lines, log } = recordErrors();
  log.child({}).error(new RangeError('Amara Okafor is too long'));
  expect(lines.join()).toContain('RangeError');
  expect(lines.join()).not.toContain('Amara');
});
