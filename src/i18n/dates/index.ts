export { dateWords, type DateWords } from './date-words';
