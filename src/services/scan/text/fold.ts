import { fold as foldAccents } from '@anteroom/contract';

/** Lower-case letters and digits without accents: the form in which words are compared. */
export const fold = (text: string) =>
  foldAccents(text).replace(/[^\p{L}\p{N}]/gu, '');

/** Lower case without accents, with every character left in its place. */
export function foldInPlace(text: string): string {
  return text.replace(/[A-ZÀ-ɏḀ-ỿ]/g, letter => fold(letter)[0] ?? letter);
}

export const digitsOf = (text: string) => text.replace(/\D/g, '');

export const wordsOf = (text: string) => text.split(/\s+/).filter(Boolean);

export const isCapitals = (text: string) =>
  text === text.toUpperCase() && text !== text.toLowerCase();

export const isLowerCase = (text: string) =>
  text === text.toLowerCase() && text !== text.toUpperCase();
