import { Html, html } from '../../../platform/pages';
import { factsOf } from '../facts';
import { qrSvg } from '../qr-code';
import { WORDS } from '../words';
import { formPath, guestPage, type Pass } from './pass';

export function unknownPassPage(language: Pass['language']) {
  const { unknown, unknownHelp } = WORDS[language].pass;
  return {
    language,
    title: unknown,
    body: html`<h1>${unknown}</h1>
      <p class="muted">${unknownHelp}</p>`,
  };
}

// A pass that is over names no one: its link may lie in a mailbox for years.
function endedPage(pass: Pass) {
  const words = WORDS[pass.language].pass;
  const { status } = pass.nearest;
  const ending = status === 'cancelled' ? words.cancelled : words.expired;
  const title = status === 'checked_out' ? words.used : ending;
  return guestPage(
    pass,
    title,
    html`<h1>${title}</h1>
      <p class="muted">${words.askHost}</p>`,
  );
}

function formOffer({ language, token, filled_ahead }: Pass) {
  const words = WORDS[language].form;
  return filled_ahead
    ? html`<p class="notice" role="status">${words.done}</p>
        <a class="button outline" href="${formPath(token)}">${words.reopen}</a>`
    : html`<a class="button" href="${formPath(token)}">${words.open}</a>`;
}

export async function passPage(pass: Pass) {
  if (!pass.isLive) return endedPage(pass);
  const words = WORDS[pass.language];
  const isOnSite = pass.nearest.status === 'checked_in';
  return guestPage(
    pass,
    words.pass.title,
    html`<div class="centered">
        <h1>${pass.guest.full_name}</h1>
        <p class="muted">
          ${isOnSite ? words.pass.showToLeave : words.pass.show}
        </p>
      </div>
      <div class="code" role="img" aria-label="${words.codeAlt}">
        ${new Html(await qrSvg(pass.token))}
      </div>
      ${pass.questions.length > 0 && formOffer(pass)}
      <dl class="card">
        ${factsOf(pass).map(
          ([label, value]) =>
            html`<div>
              <dt>${label}</dt>
              <dd>${value}</dd>
            </div>`,
        )}
      </dl>`,
  );
}
