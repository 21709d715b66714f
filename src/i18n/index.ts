export { i18n, setLanguage } from './instance';
export {
  bestLanguage,
  languageNames,
  languages,
  type Language,
} from './languages';
export { wordError, wordProblem } from './wording';
