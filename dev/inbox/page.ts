import type { FastifyInstance } from 'fastify';
import { notFound } from '../../server/src/platform/http';
import { html, sendPage } from '../../server/src/platform/pages';
import type { Inbox, ReceivedMail } from './inbox';

/** The mail's HTML with its inline pictures in place, as a mail program shows it. */
const withPictures = (mail: ReceivedMail) =>
  mail.attachments.reduce(
    (markup, { cid, contentType, content }) =>
      markup.replaceAll(
        `"cid:${cid}"`,
        `"data:${contentType};base64,${content.toString('base64')}"`,
      ),
    mail.html || mail.textAsHtml || '',
  );

export function mountInboxPage(http: FastifyInstance, inbox: Inbox) {
  http.get('/inbox', (_request, reply) => {
    const rows = inbox.mails.map(
      (mail, at) =>
        html`<div class="card">
          <a href="/inbox/${at}">${mail.subject}</a>
          <span class="muted">
            ${mail.recipients.join(', ')} · ${mail.date?.toLocaleTimeString()}
          </span>
        </div>`,
    );
    return sendPage(reply.header('refresh', '3'), {
      language: 'en',
      title: 'Inbox',
      body: html`<h1>Inbox</h1>
        <p class="muted">Every mail sent since the server started.</p>
        ${rows.reverse()}`,
    });
  });

  http.get<{ Params: { at: string } }>('/inbox/:at', (request, reply) => {
    const mail = inbox.mails[Number(request.params.at)];
    if (!mail) throw notFound();
    return reply.type('text/html; charset=utf-8').send(withPictures(mail));
  });
}
