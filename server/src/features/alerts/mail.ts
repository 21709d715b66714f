import { asksIfLeft } from '@anteroom/contract';
import { isPermanentFailure } from '../../platform/mail';
import { queueJobs, type Job, type Sweep } from '../feature';
import { recordDelivery, recordFailedMail } from './delivery';
import { countGroup } from './groups';
import { alertLetter } from './letter';
import { readRound } from './read';

export const mailAlert: Job<{ id: string; round: number }> = {
  name: 'mail alert',
  queue: 'alerts',
  async run(ctx, { id, round }, attempt) {
    const alert = await readRound(ctx, id, round);
    if (!alert) return;
    const letter = alertLetter(ctx, alert, await countGroup(ctx, alert));
    const to = { name: alert.user.full_name, address: alert.user.email };
    try {
      await ctx.mailer.send({ to, ...letter });
    } catch (error) {
      if (attempt.number === 1) await recordFailedMail(ctx, alert);
      if (isPermanentFailure(error)) return;
      throw error;
    }
    await recordDelivery(ctx, alert, 'email');
  },
};

export const queueDueMails: Sweep = {
  name: 'alert mails',
  everyMs: 500,
  run: ctx =>
    ctx.db.transaction().execute(async trx => {
      const due = await trx
        .updateTable('alerts')
        .set({ mail_due_at: null })
        .where('id', 'in', query =>
          query
            .selectFrom('alerts')
            .select('id')
            .where('mail_due_at', '<=', ctx.clock.now())
            .forNoKeyUpdate()
            .skipLocked(),
        )
        .returning(['id', 'round', 'kind'])
        .execute();
      const urgent = due.filter(alert => !asksIfLeft(alert.kind));
      const others = due.filter(alert => asksIfLeft(alert.kind));
      await queueJobs(ctx, trx, mailAlert, urgent);
      await queueJobs(ctx, trx, { ...mailAlert, queue: 'mail' }, others);
    }),
};
