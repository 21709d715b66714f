import { mayHaveLeft } from '@anteroom/contract';
import type { NotificationAction, NotificationData } from '../../device';
import { i18n } from '../../i18n';
import { errorText, failedWith } from '../api';
import { buttonsOf, channelOf } from './alert-words';
import type { AlertParts } from './parts';

// iOS gives a button's handler 15 seconds, and a failure must still be shown within them.
const CALL = { timeoutMs: 4_000 };
const OUTCOME = 'outcome:';

/** Such a notification says what became of an answer, and belongs to no alert. */
export const isOutcomeId = (id: string) => id.startsWith(OUTCOME);

/** Acts on a notification's button. With no screen to say how it went, the notification does. */
export async function answer(
  { api, device: { notifications } }: AlertParts,
  action: NotificationAction,
  data: NotificationData,
) {
  const params = { id: data.visitId };

  const askAgain = (body: string, accept: NotificationAction) =>
    notifications.show({
      ...data,
      body,
      channel: channelOf(true),
      actions: buttonsOf(accept, 'reject'),
    });

  async function closeWith(body: string) {
    await notifications.cancel(data.id);
    await notifications.show({
      ...data,
      id: OUTCOME + data.id,
      body,
      channel: channelOf(false),
      actions: [],
    });
  }

  try {
    if (action === 'accept') {
      const visit = await api.call('getVisit', { params }, CALL);
      if (mayHaveLeft(visit, new Date())) {
        await askAgain(i18n.t('host.answer.mayHaveLeft'), 'accept_anyway');
        return;
      }
    }
    const decision = action === 'reject' ? 'reject' : 'accept';
    await api.call('decideVisit', { params, body: { decision } }, CALL);
    await notifications.cancel(data.id);
  } catch (error) {
    if (failedWith(error, 'already_handled', 'not_found')) {
      await closeWith(i18n.t('common.errors.already_handled'));
    } else {
      const why = errorText(error);
      await askAgain(i18n.t('host.answer.failed', { why }), 'accept');
    }
  }
}
