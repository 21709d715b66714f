import { matchesSearch } from '@anteroom/contract';
import type { Topic } from './topics';

export interface FoundTopic extends Topic {
  /** The sentence that matched, where the title did not. */
  excerpt?: string;
}

const sentencesOf = (markdown: string) =>
  markdown
    .replace(/\*\*|^(##|-|\d+\.) /gm, '')
    .replace(/([.।]) /g, '$1\n')
    .split('\n');

/** Best first: every word in the title, then in one sentence, then anywhere. */
export function searchTopics(topics: Topic[], query: string): FoundTopic[] {
  const byTitle = topics.filter(({ title }) => matchesSearch(query, title));
  const byText = topics
    .filter(topic => !byTitle.includes(topic))
    .filter(({ title, body }) => matchesSearch(query, title, body))
    .map(topic => ({
      ...topic,
      excerpt: sentencesOf(topic.body).find(text => matchesSearch(query, text)),
    }));
  return [
    ...byTitle,
    ...byText.filter(({ excerpt }) => excerpt),
    ...byText.filter(({ excerpt }) => !excerpt),
  ];
}
