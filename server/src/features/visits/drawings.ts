import type { Answer, Answers } from '@anteroom/contract';
import type { Cipher } from '../../platform/crypto';

// A drawn signature is some thirty times the size of the rest of a record, so it has a ciphertext of its own.

/** What a record holds in a drawing's place. */
const APART = { drawing: 'M0 0' };

const isDrawn = (answer: Answer | undefined) => typeof answer === 'object';
const boundTo = (visitId: string) => `${visitId} drawings`;

export function takeDrawings(
  cipher: Cipher,
  visitId: string,
  answers: Answers,
) {
  const drawn = Object.entries(answers).filter(([, answer]) => isDrawn(answer));
  return {
    answers: {
      ...answers,
      ...Object.fromEntries(drawn.map(([id]) => [id, APART])),
    },
    drawings_encrypted:
      drawn.length > 0 ? cipher.seal(boundTo(visitId), drawn) : null,
  };
}

export function putDrawingsBack(
  cipher: Cipher,
  visitId: string,
  answers: Answers,
  sealed: Buffer,
) {
  for (const [id, drawn] of cipher.open<[string, Answer][]>(
    boundTo(visitId),
    sealed,
  )) {
    const answer = answers[id];
    // During an upgrade, an older process may have changed the answer and left this ciphertext.
    if (isDrawn(answer) && answer.drawing === APART.drawing)
      answers[id] = drawn;
  }
}
