import {
  SIGNATURE_BOX,
  pathOfField,
  splitProblem,
  type Problem,
  type Problems,
} from '@anteroom/contract';
import { html, type Html } from '../../../platform/pages';
import type { FieldRevision } from '../../forms/fields';
import { passPath } from '../tokens';
import { WORDS, type Words } from '../words';
import { drawingName, wordingName, type Posted } from './fill-ahead';
import { formPath, guestPage, type Pass } from './pass';
import { SIGNATURE_PAD_PATH } from './signature-pad';

interface Question {
  field: FieldRevision;
  label: Html;
  /** The name, state and description that every kind of input carries. */
  attributes: Html;
  value: string | undefined;
}

const INPUT_TYPES = { text: 'text', phone: 'tel', email: 'email' };

function wordProblem(words: Words, problem: Problem) {
  const { code, limit } = splitProblem(problem);
  if (limit) return words.tooLong(limit.toLocaleString(words.locale));
  const known: Partial<Record<string, string>> = words.problems;
  return known[code] ?? words.problems.invalid;
}

/** A label that every form starts with is translated. An administrator's own stays as written. */
function labelOf({ ocr_key: key, label }: FieldRevision, words: Words) {
  if (key !== 'company' && key !== 'phone') return label;
  const isStock = Object.values(WORDS).some(
    each => each.details[key] === label,
  );
  return isStock ? words.details[key] : label;
}

const signature = (
  { field, label, attributes, value }: Question,
  { form: words }: Words,
  drawing: string | undefined,
) =>
  html`<fieldset class="card">
    <legend>${label}</legend>
    <p class="wording">${field.text}</p>
    <div class="pad" hidden>
      <span class="muted">${words.draw}</span>
      <button type="button">${words.clear}</button>
      <svg
        viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
        role="img"
        aria-label="${words.draw}"
      >
        <path />
      </svg>
      <input type="hidden" name="${drawingName(field)}" value="${drawing}" />
      <p class="muted centered">${words.or}</p>
    </div>
    <label>
      <span class="muted">${words.type}</span>
      <input ${attributes} value="${value}" autocapitalize="words" />
    </label>
    <input
      type="hidden"
      name="${wordingName(field)}"
      value="${field.revision}"
    />
  </fieldset>`;

function control(question: Question, words: Words, posted: Posted) {
  const { field, label, attributes, value } = question;
  switch (field.type) {
    case 'signature-acknowledge':
      return signature(question, words, posted[drawingName(field)]);
    case 'checkbox':
      return html`<label class="tick">
        <input type="checkbox" ${attributes} ${value && 'checked'} />${label}
      </label>`;
    case 'select':
      return html`<label for="${field.id}">${label}</label>
        <select id="${field.id}" ${attributes}>
          <option value="">${words.form.choose}</option>
          ${field.options.map(
            option =>
              html`<option value="${option}" ${option === value && 'selected'}>
                ${option}
              </option>`,
          )}
        </select>`;
    default:
      return html`<label>
        ${label}
        <input
          type="${INPUT_TYPES[field.type]}"
          ${attributes}
          value="${value}"
        />
      </label>`;
  }
}

/** Always blank, unless it is sent back with the problems of what was just posted. */
export function formPage(pass: Pass, posted: Posted = {}, problems?: Problems) {
  const words = WORDS[pass.language];
  const firstWrong = pass.questions.find(each => problems?.[pathOfField(each)]);

  const fields = pass.questions.map(field => {
    const name = pathOfField(field);
    const problem = problems?.[name];
    const problemId = `problem-${field.id}`;
    const question: Question = {
      field,
      value: posted[name],
      label: html`<span
        >${labelOf(field, words)}${field.required && ' *'}</span
      >`,
      attributes: html`name="${name}" ${field.required && 'required'}
      ${field === firstWrong && 'autofocus'}
      ${problem && html`aria-invalid="true" aria-describedby="${problemId}"`}`,
    };
    return html`<div class="field">
      ${control(question, words, posted)}
      ${
        problem &&
        html`<p class="error" id="${problemId}">
          ${wordProblem(words, problem)}
        </p>`
      }
    </div>`;
  });

  return guestPage(
    pass,
    words.form.title,
    html`<h1>${words.form.title}</h1>
      <p class="muted">
        ${pass.filled_ahead ? words.form.replaces : words.form.lead}
        ${pass.toCome.length > 1 && words.form.everyDate}
      </p>
      ${problems && html`<p class="notice" role="alert">${words.form.check}</p>`}
      <form
        method="post"
        action="${formPath(pass.token)}"
        autocomplete="off"
        novalidate
      >
        ${fields}
        <button>${words.form.send}</button>
      </form>
      <a class="button outline" href="${passPath(pass.token)}">
        ${words.form.back}
      </a>
      <script type="module" src="${SIGNATURE_PAD_PATH}"></script>`,
  );
}
