import type { alertEndpoints } from '@anteroom/contract';
import type { Feature, Handlers } from '../feature';
import { mountAnswerPage } from './answer-page';
import { getAway, setAway } from './away';
import { followVisits } from './follow';
import { raiseGathered } from './groups';
import { removeLapsed } from './lapsed';
import { mailAlert, queueDueMails } from './mail';
import { askAboutOverdue, sayLeft } from './overdue';
import { confirmAlertShown, dismissAlert, listAlerts } from './own-alerts';
import { clearAnswered, postToGateway } from './push';
import { registerPushDevice } from './push-devices';

const handlers: Handlers<typeof alertEndpoints> = {
  listAlerts,
  confirmAlertShown,
  dismissAlert,
  confirmLeft: (ctx, { caller, params, body }) =>
    sayLeft(ctx, caller, params.id, body),
  registerPushDevice,
  getAway,
  setAway,
};

export const alerts: Feature = {
  handlers,
  followVisits,
  pages: mountAnswerPage,
  jobs: [mailAlert, postToGateway, clearAnswered],
  sweeps: [askAboutOverdue, raiseGathered, queueDueMails, removeLapsed],
};
