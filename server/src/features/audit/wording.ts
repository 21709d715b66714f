import type { AuditEntry } from '@anteroom/contract';
import type { Words } from './words/en';

type Recorded = Pick<AuditEntry, 'action' | 'subject'> & {
  actor_name: string | null;
};

export function wordEntry(
  words: Words,
  { action, subject, actor_name }: Recorded,
): AuditEntry['words'] {
  const properties: Partial<Record<string, string>> = words.properties;
  const details = [
    subject.name,
    subject.changed?.map(key => properties[key] ?? key).join(', '),
    ...(['count', 'days'] as const).map(
      key => key in subject && `${words[key]}: ${subject[key]}`,
    ),
  ];
  return {
    who: actor_name ?? words.server,
    what: words.actions[action],
    detail: details.filter(Boolean).join(' · '),
  };
}
