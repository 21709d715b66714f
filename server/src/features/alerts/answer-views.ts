import { LIMITS, mayHaveLeft, type Alert } from '@anteroom/contract';
import moment from 'moment-timezone';
import { html } from '../../platform/pages';
import { choicesOf, type Choice } from './link';
import type { Addressed } from './read';
import { wordAlert } from './wording';
import type { Words } from './words/en';

/** What a `datetime-local` input takes and gives. */
export const LOCAL_TIME = 'YYYY-MM-DDTHH:mm';

function fieldFor(
  { visit }: Addressed,
  choice: Choice,
  words: Words,
  now: Date,
) {
  const local = (at: string | Date | null) =>
    moment.tz(at, visit.location.timezone).format(LOCAL_TIME);
  return {
    accept: undefined,
    reject: {
      label: words.page.reason,
      problem: words.page.badReason(LIMITS.answer),
      attributes: html`name="reason" maxlength="${LIMITS.answer}"`,
    },
    left: {
      label: words.page.leftAt,
      problem: words.page.badTime,
      attributes: html`name="left_at" type="datetime-local"
      min="${local(visit.checked_in_at)}" max="${local(now)}"`,
    },
  }[choice];
}

/** The question with its one button. `refused` is what was typed into its field and could not be taken. */
export function questionView(
  alert: Addressed,
  group: Alert['group'],
  choice: Choice,
  now: Date,
  refused?: string,
) {
  const { words, labelOf, headline, facts } = wordAlert(alert, group);
  const field = fieldFor(alert, choice, words, now);
  const isRefused = refused !== undefined;
  const other = choicesOf(alert.kind).find(each => each !== choice);
  return {
    title: headline,
    body: html`<h1>${headline}</h1>
      <div class="card">
        ${facts.map(
          ([label, value]) =>
            html`<p><span class="muted">${label}</span><br />${value}</p>`,
        )}
      </div>
      ${
        choice === 'accept' &&
        mayHaveLeft(alert.visit, now) &&
        html`<p class="error">${words.page.mayHaveLeft}</p>`
      }
      <form method="post">
        <input type="hidden" name="choice" value="${choice}" />
        ${
          field &&
          html`<label>
            ${field.label}
            <input
              ${field.attributes}
              value="${refused}"
              aria-invalid="${String(isRefused)}"
              autocomplete="off"
            />
            ${isRefused && html`<span class="error">${field.problem}</span>`}
          </label>`
        }
        <button class="${choice === 'reject' && 'danger'}">
          ${labelOf(choice)}
        </button>
      </form>
      ${
        other &&
        html`<a class="button outline" href="?choice=${other}">
          ${words.page.instead(labelOf(other))}
        </a>`
      }`,
  };
}

export const noticeView = ([title, text]: [string, string]) => ({
  title,
  body: html`<h1>${title}</h1>
    <p class="muted">${text}</p>`,
});
