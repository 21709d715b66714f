import type { Served } from './served';

/** The newest mail to an address, with the link in it and the code that the link holds. */
export async function mailedCode(server: Served, email: string) {
  await server.settle();
  const mail = server.inbox.to(email).at(-1);
  const [link, code] = /http\S+code=(\w+)/.exec(mail?.text ?? '') ?? [];
  if (!mail || !link || !code)
    throw new Error(`No code was mailed to ${email}`);
  return { mail, link, code };
}
