import { ADMINS, DESK, ROLES, type Role } from '@anteroom/contract';
import { i18n } from '../instance';
import type { Language } from '../languages';
import { guides as bn } from './bn';
import { guides as en } from './en';
import { guides as es } from './es';
import { guides as hi } from './hi';

type Guides = typeof en;
type Guide = keyof Guides;

/** The last part of a topic's address. */
export type TopicId = { [Name in Guide]: keyof Guides[Name] }[Guide];

export interface Topic {
  id: TopicId;
  guide: Guide;
  title: string;
  /** Markdown. */
  body: string;
}

const translations: Record<Language, Guides> = { en, es, hi, bn };

const shelf: { guide: Guide; readers: readonly Role[] }[] = [
  { guide: 'admin', readers: ADMINS },
  { guide: 'security', readers: ADMINS },
  { guide: 'receptionist', readers: DESK },
  { guide: 'host', readers: ROLES },
  { guide: 'everyone', readers: ROLES },
];

/**
 * A topic is Markdown under a `# Title` line. It names a button or a screen as
 * `$t(its.key)`, which i18next fills in, so the two can't drift apart.
 */
export function topicsFor(role: Role, language: Language): Topic[] {
  return shelf
    .filter(({ readers }) => readers.includes(role))
    .flatMap(({ guide }) =>
      Object.entries(translations[language][guide]).map(([id, source]) => {
        const [heading = '', ...lines] = i18n
          .t(`guides.${id}`, { defaultValue: source, lng: language })
          .split('\n');
        return {
          id: id as TopicId,
          guide,
          title: heading.replace('# ', ''),
          body: lines.join('\n').trim(),
        };
      }),
    );
}
