import { asksIfLeft, mayHaveLeft } from '@anteroom/contract';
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
  const isLeaving = asksIfLeft(data.kind);

  const askAgain = (body: string, ...actions: NotificationAction[]) =>
    notifications.show({
      ...data,
      body,
      channel: channelOf(!isLeaving),
      actions: buttonsOf(...actions),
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

  async function sayLeft() {
    const whole_group = action === 'all_left';
    // The visit that the notification was drawn for may have been deleted, or handed over.
    const { id } = whole_group
      ? (await api.call('getGroup', { params: { id: data.id } }, CALL)).visit
      : params;
    await api.call(
      'confirmLeft',
      { params: { id }, body: { whole_group } },
      CALL,
    );
    await notifications.cancel(data.id);
  }

  async function decide() {
    if (action === 'accept') {
      const visit = await api.call('getVisit', { params }, CALL);
      if (mayHaveLeft(visit, new Date())) {
        await askAgain(
          i18n.t('host.answer.mayHaveLeft'),
          'accept_anyway',
          'reject',
        );
        return;
      }
    }
    const decision = action === 'reject' ? 'reject' : 'accept';
    await api.call('decideVisit', { params, body: { decision } }, CALL);
    await notifications.cancel(data.id);
  }

  try {
    await (isLeaving ? sayLeft() : decide());
  } catch (error) {
    if (failedWith(error, 'already_handled', 'not_found', 'wrong_status')) {
      await closeWith(i18n.t('common.errors.already_handled'));
    } else {
      const why = errorText(error);
      const actions = isLeaving ? [action] : (['accept', 'reject'] as const);
      await askAgain(i18n.t('host.answer.failed', { why }), ...actions);
    }
  }
}
