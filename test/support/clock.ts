import type { Clock } from '../../server/src/platform/clock';

/** Runs like the real clock, from wherever a test puts it. */
export class TestClock implements Clock {
  #offset = 0;

  now() {
    return new Date(Date.now() + this.#offset);
  }

  advance(ms: number) {
    this.#offset += ms;
  }

  set(instant: string | Date) {
    this.#offset = new Date(instant).getTime() - Date.now();
  }
}
