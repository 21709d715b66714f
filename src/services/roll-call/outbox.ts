import type { Store } from '../../device';
import { ignore } from '../../utils/ignore';
import { createWatched, type Watched } from '../../utils/signal';
import type { Step } from './steps';

type Steps = readonly Step[];

function without(steps: Steps, others: Steps) {
  const keys = new Set(others.map(step => step.key));
  return steps.filter(step => !keys.has(step.key));
}

/** Each user's unsent steps. They outlive a restart, and a sign-in that lapses while offline. */
export function createOutbox(store: Store, userId: Watched<string | null>) {
  const steps = createWatched<Steps>([]);
  let lastTurn: Promise<unknown> = Promise.resolve();
  const storeKey = () => `roll-call-steps:${userId.get()}`;
  userId.subscribe(() => steps.set([]));

  // Always read first, as another tab may have added steps of its own.
  function withStored(work: (stored: Steps, key: string) => unknown) {
    const key = storeKey();
    const turn = lastTurn.then(async () =>
      work(JSON.parse((await store.getItem(key)) ?? '[]'), key),
    );
    lastTurn = turn.catch(ignore);
    return turn;
  }

  function change(edit: (before: Steps) => Steps) {
    steps.set(edit(steps.get()));
    return withStored((stored, key) =>
      store.setItem(key, JSON.stringify(edit(stored))),
    );
  }

  return {
    steps: steps as Watched<Steps>,
    add: (step: Step) => change(before => [...before, step]),
    remove: (sent: Steps) => change(before => without(before, sent)),
    load: () =>
      withStored((stored, key) => {
        if (key === storeKey() && without(stored, steps.get()).length > 0) {
          steps.set([...stored, ...without(steps.get(), stored)]);
        }
      }),
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
