import type { Language } from '@anteroom/contract';
import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/database';
import {
  composeLetter,
  isPermanentFailure,
  type Letter,
} from '../../platform/mail';
import type { Context } from '../context';
import type { Job } from '../feature';
import type { CodePurpose } from './tables';
import { selectAccount } from './users';
import { accountWords } from './words';

type CodeRow = Selectable<Tables['codes']>;
type Writer = (
  ctx: Context,
  row: CodeRow,
  askedIn: Language,
) => Promise<Letter | undefined>;

interface CodeLetter {
  language: Language;
  words: { subject: string; text: string; button: string };
  /** The address of the app's screen that takes the code. */
  screen: string;
  note?: string;
}

function codeLetter(
  ctx: Context,
  row: CodeRow,
  { language, words, screen, note }: CodeLetter,
): Letter {
  const code = ctx.keys.server.open<string>(row.id, row.sealed_code);
  const url = `${ctx.publicUrl}/app/${screen}?${new URLSearchParams({ email: row.email, code })}`;
  return {
    language,
    subject: words.subject,
    heading: words.subject,
    blocks: [
      { text: words.text },
      { code },
      { buttons: [{ label: words.button, url }] },
      { note: note ?? accountWords[language].briefCode },
    ],
  };
}

/** In place of a code that would be of no use, says where to go. */
const noticeLetter = (
  ctx: Context,
  { language, words, screen }: CodeLetter,
): Letter => ({
  language,
  subject: words.subject,
  heading: words.subject,
  blocks: [
    { text: words.text },
    {
      buttons: [{ label: words.button, url: `${ctx.publicUrl}/app/${screen}` }],
    },
  ],
});

/** Staff get alerts by mail before they join, and so may think that they have a password. */
async function notJoinedLetter(ctx: Context, email: string) {
  const invited = await ctx.db
    .selectFrom('users')
    .select('language')
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
  if (!invited) return undefined;
  const { language } = invited;
  return noticeLetter(ctx, {
    language,
    words: accountWords[language].notJoined,
    screen: 'accept-invitation',
  });
}

// Whether an address has an account is looked up only here, where no reply can give it away.
const writers: Record<CodePurpose, Writer> = {
  async sign_up(ctx, row, askedIn) {
    const account = await selectAccount(ctx.db, row.email).executeTakeFirst();
    if (!account) {
      return codeLetter(ctx, row, {
        language: askedIn,
        words: accountWords[askedIn].signUp,
        screen: 'confirm-sign-up',
      });
    }
    const { language } = account;
    return noticeLetter(ctx, {
      language,
      words: accountWords[language].hasAccount,
      screen: '',
    });
  },

  async reset(ctx, row) {
    const account = await selectAccount(ctx.db, row.email).executeTakeFirst();
    if (!account) return notJoinedLetter(ctx, row.email);
    if (!account.active) return undefined;
    const { language } = account;
    return codeLetter(ctx, row, {
      language,
      words: accountWords[language].reset,
      screen: 'reset-password',
    });
  },

  async invitation(ctx, row) {
    const invited = await ctx.db
      .selectFrom('users')
      .innerJoin('organisations', 'organisations.id', 'users.org_id')
      .select(['full_name', 'language', 'organisations.name as sender'])
      .where('users.id', '=', row.user_id)
      .where('active', '=', true)
      .executeTakeFirst();
    if (!invited) return undefined;
    const { full_name, language, sender } = invited;
    const words = accountWords[language];
    const letter = codeLetter(ctx, row, {
      language,
      words: words.invitation(sender, full_name),
      screen: 'accept-invitation',
      note: words.invitationCode(new URL(ctx.publicUrl).host),
    });
    return { ...letter, sender };
  },
};

export const codeMail: Job<{ code_id: string; language?: Language }> = {
  name: 'code-mail',
  queue: 'codes',
  async run(ctx, { code_id, language = 'en' }) {
    const row = await ctx.db
      .selectFrom('codes')
      .selectAll()
      .where('id', '=', code_id)
      .where('expires_at', '>', ctx.clock.now())
      .executeTakeFirst();
    const letter = row && (await writers[row.purpose](ctx, row, language));
    if (!letter) return;
    await ctx.mailer
      .send({ to: row.email, ...composeLetter(letter) })
      .catch((err: unknown) => {
        if (!isPermanentFailure(err)) throw err;
        ctx.log.warn(
          { err, purpose: row.purpose },
          'a code was refused by the mail server',
        );
      });
  },
};

/** On the bulk queue, so that an import of thousands delays no one's reset. */
export const staffInvitationMail: typeof codeMail = {
  ...codeMail,
  name: 'staff-invitation-mail',
  queue: 'mail',
};
