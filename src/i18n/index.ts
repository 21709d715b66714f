export { i18n, setLanguage } from './instance';
export {
  deviceLanguage,
  languageNames,
  languages,
  type Language,
} from './languages';
export { wordError, wordProblem } from './wording';
