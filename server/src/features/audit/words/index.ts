import type { Language } from '@anteroom/contract';
import { bn } from './bn';
import { en, type Words } from './en';
import { es } from './es';
import { hi } from './hi';

export const WORDS: Record<Language, Words> = { en, es, hi, bn };
