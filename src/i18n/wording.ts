import { splitProblem } from '@anteroom/contract';
import { i18n } from './instance';
import { formattingTag } from './languages';
import { texts } from './locales/en';

const areas = Object.keys(texts);

const keysFor = (map: 'errors' | 'problems', name: string) =>
  areas.map(area => `${area}.${map}.${name}`);

/** Words for one of the server's error codes; `values` fill its blanks. */
export function wordError(
  code: string,
  values: Record<string, unknown> = {},
): string {
  return i18n.t(keysFor('errors', code), {
    replace: values,
    defaultValue: i18n.t('common.errors.unknown'),
  });
}

/**
 * Words for a validation problem such as `required` or `too_long:200`. Its
 * text may use `{{label}}` and, for what follows the colon, `{{limit}}`.
 */
export function wordProblem(problem: string, label?: string): string {
  const { code, limit } = splitProblem(problem);
  return i18n.t(keysFor('problems', code), {
    replace: {
      label: label ?? i18n.t('common.thisField'),
      limit: limit?.toLocaleString(formattingTag(i18n.language)),
    },
    defaultValue: i18n.t('common.problems.invalid'),
  });
}
