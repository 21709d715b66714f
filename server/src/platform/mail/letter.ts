import type { Language } from '@anteroom/contract';
import { LOGO_PNG_BASE64 } from '../logo';
import { html, type Html } from '../pages';
import type { Mail } from './mailer';

interface Link {
  label: string;
  url: string;
}

export type Block =
  | { text: string }
  | { note: string }
  | { code: string }
  | { facts: [label: string, value: string | null | undefined][] }
  /** The first is the main one. */
  | { buttons: Link[] }
  | { image: { png: Buffer; name: string; alt: string; size: number } };

/** A mail as its parts, from which both its text and its HTML are drawn. */
export interface Letter {
  language: Language;
  subject: string;
  /** The organisation in whose name it goes out. */
  sender?: string;
  heading: string;
  blocks: (Block | false | null | undefined | '')[];
}

const MUTED = 'color:#626262;font-size:14px';
const PILL =
  'display:block;margin:0 0 8px;text-align:center;padding:13px 16px;border-radius:26px;font-weight:600;text-decoration:none';
const MAIN_PILL = `${PILL};border:1px solid #62C268;background:#62C268;color:#06210A`;
const OTHER_PILL = `${PILL};border:1px solid #C6C6C6;color:#000000`;

// The light colours stand inline, for mail programs that drop a style sheet.
const DARK_STYLE = html`<style>
  @media (prefers-color-scheme: dark) {
    body {
      background: #000000 !important;
    }
    .card {
      border-color: #333333 !important;
      background: #1c1c1c !important;
      color: #ffffff !important;
    }
    .well {
      background: #2a2a2a !important;
    }
    .muted {
      color: #adadad !important;
    }
    .other {
      border-color: #555555 !important;
      color: #ffffff !important;
    }
  }
</style>`;

const withBreaks = (text: string) =>
  text.split(/\r?\n/).map((line, at) => html`${at > 0 && html`<br />`}${line}`);

function draw(block: Block): { text: string; html: Html } {
  if ('text' in block) {
    return { text: block.text, html: html`${withBreaks(block.text)}` };
  }
  if ('note' in block) {
    return {
      text: block.note,
      html: html`<div class="muted" style="${MUTED}">
        ${withBreaks(block.note)}
      </div>`,
    };
  }
  if ('code' in block) {
    const style =
      'padding:16px;border-radius:10px;background:#F1F1F1;font:700 30px monospace;letter-spacing:8px;text-align:center';
    return {
      text: block.code,
      html: html`<div class="well" style="${style}">${block.code}</div>`,
    };
  }
  if ('facts' in block) {
    const facts = block.facts.filter(([, value]) => value);
    return {
      text: facts.map(([label, value]) => `${label}: ${value}`).join('\n'),
      html: html`<div
        class="well"
        style="padding:4px 16px 14px;border-radius:10px;background:#F6F6F6"
      >
        ${facts.map(
          ([label, value]) =>
            html`<div class="muted" style="margin-top:10px;${MUTED}">
                ${label}
              </div>
              <div>${withBreaks(value ?? '')}</div>`,
        )}
      </div>`,
    };
  }
  if ('buttons' in block) {
    return {
      text: block.buttons.map(link => `${link.label}: ${link.url}`).join('\n'),
      html: html`${block.buttons.map(
        ({ url, label }, at) =>
          html`<a
            href="${url}"
            class="${at ? 'other' : 'main'}"
            style="${at ? OTHER_PILL : MAIN_PILL}"
            >${label}</a
          >`,
      )}`,
    };
  }
  const { name, alt, size } = block.image;
  return {
    text: '',
    html: html`<div style="text-align:center">
      <img src="cid:${name}" alt="${alt}" width="${size}" height="${size}" />
    </div>`,
  };
}

const inline = (name: string, content: Buffer) => ({
  cid: name,
  filename: `${name}.png`,
  content,
});

export function composeLetter(letter: Letter) {
  const sender = letter.sender ?? 'Anteroom';
  const blocks = letter.blocks.filter(block => !!block);
  const drawn = blocks.map(draw);
  const page = html`<!doctype html>
    <html lang="${letter.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${letter.subject}</title>
        ${DARK_STYLE}
      </head>
      <body style="margin:0;padding:16px;background:#F6F6F6">
        <div
          class="card"
          style="max-width:480px;margin:0 auto;padding:24px;border:1px solid #E0E0E0;border-radius:10px;background:#FFFFFF;color:#000000;font:16px/1.5 'Noto Sans',Arial,sans-serif;overflow-wrap:anywhere"
        >
          <img
            src="cid:logo"
            alt=""
            width="36"
            height="36"
            style="vertical-align:middle;margin-right:8px"
          />
          <strong style="vertical-align:middle">${sender}</strong>
          <h1 style="margin:20px 0 0;font-size:22px;line-height:1.3">
            ${letter.heading}
          </h1>
          ${drawn.map(
            block => html`<div style="margin-top:16px">${block.html}</div>`,
          )}
        </div>
      </body>
    </html>`;
  return {
    senderName: letter.sender,
    subject: letter.subject,
    text: [letter.heading, ...drawn.map(block => block.text), sender]
      .filter(Boolean)
      .join('\n\n'),
    html: page.markup,
    attachments: [
      ...blocks.flatMap(block =>
        'image' in block ? inline(block.image.name, block.image.png) : [],
      ),
      inline('logo', Buffer.from(LOGO_PNG_BASE64, 'base64')),
    ],
  } satisfies Mail;
}
