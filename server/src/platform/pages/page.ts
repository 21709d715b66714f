import type { Language } from '@anteroom/contract';
import type { FastifyReply } from 'fastify';
import { LOGO_PNG_BASE64 } from '../logo';
import { Html, html } from './html';
import { PAGE_STYLE } from './page-style';

interface Page {
  language: Language;
  title: string;
  /** The name beside the mark: the organisation's, where it is known. */
  sender?: string;
  body: Html;
}

const LOGO = `data:image/png;base64,${LOGO_PNG_BASE64}`;
const STYLE = new Html(`<style>${PAGE_STYLE}</style>`);

export function sendPage(reply: FastifyReply, page: Page) {
  const document = html`<!doctype html>
    <html lang="${page.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${page.title}</title>
        <link rel="icon" href="${LOGO}" />
        ${STYLE}
      </head>
      <body>
        <header>
          <img src="${LOGO}" alt="" width="32" height="32" />
          ${page.sender ?? 'Anteroom'}
        </header>
        <main>${page.body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.markup);
}
