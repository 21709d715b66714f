import { fold } from '@anteroom/contract';
import type { Handler } from '../feature';
import { USER_COLUMNS } from './users';

export const getMe: Handler<'getMe'> = async (_ctx, { caller }) => {
  const { session_id, ...user } = caller;
  return user;
};

export const updateMe: Handler<'updateMe'> = (ctx, { body, caller }) => {
  const { full_name, phone, language = caller.language } = body;
  return ctx.db
    .updateTable('users')
    .set({
      full_name,
      search_name: full_name && fold(full_name),
      phone,
      language,
    })
    .where('id', '=', caller.id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
};
