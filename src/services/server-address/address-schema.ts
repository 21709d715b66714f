import * as v from 'valibot';

// React Native's own URL class parses too little to be relied on.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(:\d{1,5})?(?:[/?#].*)?$/;

// The last is how an Android emulator reaches the machine that it runs on.
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|10\.0\.2\.2)(:|$)/;

function originOf(address: string) {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(address) ?? [];
  return `${scheme}://${host}${port}`;
}

/** Takes a bare host name, or any link to the server such as one from its e-mails. */
export const serverAddressSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('required'),
  v.toLowerCase(),
  v.regex(ADDRESS, 'invalid_address'),
  v.transform(originOf),
  v.check(
    origin => origin.startsWith('https:') || LOOPBACK.test(origin),
    'insecure_address',
  ),
);
