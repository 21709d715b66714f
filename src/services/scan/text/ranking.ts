/** The first of the highest scorers, if it reaches the least score worth trusting. */
export function best<Candidate extends { score: number }>(
  candidates: Candidate[],
  least: number,
): Candidate | undefined {
  let winner: Candidate | undefined;
  for (const candidate of candidates) {
    if (
      candidate.score >= least &&
      (!winner || candidate.score > winner.score)
    ) {
      winner = candidate;
    }
  }
  return winner;
}

/** Adds up the weights of the evidence that holds. */
export const weigh = (...evidence: [holds: unknown, weight: number][]) =>
  evidence.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
