import type { PushMessage } from '@anteroom/contract';
import type { FastifyInstance } from 'fastify';
import { html, sendPage } from '../../server/src/platform/pages';
import type { PushSender } from '../../server/src/platform/push';

/** Stands where an operator's gateway would: it keeps each message for the local channels to collect. */
export class LocalGateway implements PushSender {
  readonly messages: PushMessage[] = [];

  async send(message: PushMessage) {
    this.messages.push(message);
  }
}

export function mountGatewayPage(
  http: FastifyInstance,
  { messages }: LocalGateway,
) {
  http.get('/push/messages', async () => messages);

  http.get('/push', (_request, reply) => {
    const rows = messages.map(
      ({ type, kind, ...ids }) =>
        html`<div class="card">
          <strong>${kind} · ${type}</strong>
          <code class="muted">${JSON.stringify(ids, null, 1)}</code>
        </div>`,
    );
    return sendPage(reply.header('refresh', '3'), {
      language: 'en',
      title: 'Push messages',
      body: html`<h1>Push messages</h1>
        <p class="muted">Every message sent since the server started.</p>
        ${rows.reverse()}`,
    });
  });
}
