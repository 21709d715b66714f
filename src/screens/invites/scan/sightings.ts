const OUT_OF_VIEW_MS = 3_000;

/** A camera reports a code many times a second. This tells a new showing of it from one that goes on. */
export function createSightings() {
  const knownUntil = new Map<string, number>();

  function keep(code: string, forMs: number) {
    const until = Math.max(knownUntil.get(code) ?? 0, Date.now() + forMs);
    knownUntil.set(code, until);
  }

  return {
    /** Takes the code as known for this long, also if it leaves the view. */
    keep,
    isNew(code: string) {
      for (const [known, until] of knownUntil) {
        if (until < Date.now()) knownUntil.delete(known);
      }
      const isNew = !knownUntil.has(code);
      keep(code, OUT_OF_VIEW_MS);
      return isNew;
    },
  };
}
