import type { Language } from '@anteroom/contract';
import type { Context } from '../context';
import { queueJobs } from '../feature';
import { codeMail } from './code-mail';
import { issueCodes } from './codes';
import { countTry, sourceOf, throttleOn } from './throttle';

/** Does the same work for every address, so that not even its speed tells who has an account. */
export async function requestCode(
  ctx: Context,
  purpose: 'sign_up' | 'reset',
  { email, language }: { email: string; language?: Language },
  ip: string,
) {
  await countTry(ctx, [
    throttleOn(ctx, 'codeBySource', sourceOf(ip)),
    throttleOn(ctx, 'codeByEmail', `${purpose}:${email}`),
  ]);
  await ctx.db.transaction().execute(async trx => {
    const codeIds = await issueCodes(ctx, trx, purpose, [{ email }]);
    await queueJobs(
      ctx,
      trx,
      codeMail,
      codeIds.map(code_id => ({ code_id, language })),
    );
  });
}
