import { FIRST_STEPS, type FirstStep } from '@anteroom/contract';
import type { Handler } from '../feature';
import { hasVisits } from '../locations/visit-counts';

export const getFirstSteps: Handler<'getFirstSteps'> = async (
  { db },
  { caller: { org_id } },
) => {
  const [ticked, people, visited] = await Promise.all([
    db
      .selectFrom('first_steps')
      .select('step')
      .where('org_id', '=', org_id)
      .execute(),
    db
      .selectFrom('users')
      .select('id')
      .where('org_id', '=', org_id)
      .limit(2)
      .execute(),
    hasVisits(db, { org_id }),
  ]);
  const evident: Record<FirstStep, boolean> = {
    invite_staff: people.length > 1,
    // A desk that has staff and visitors has seen its form.
    check_form: people.length > 1 && visited,
    register_visitor: visited,
  };
  return {
    done: FIRST_STEPS.filter(
      step => evident[step] || ticked.some(row => row.step === step),
    ),
  };
};

export const finishFirstSteps: Handler<'finishFirstSteps'> = async (
  { db },
  { caller: { org_id }, body },
) => {
  for (const step of new Set(body.done)) {
    await db
      .insertInto('first_steps')
      .values({ org_id, step })
      .onConflict(row => row.doNothing())
      .execute();
  }
};
