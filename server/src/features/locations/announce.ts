import { SETUP_CHANGED } from '@anteroom/contract';
import { publish } from '../../platform/bus';
import type { Db } from '../../platform/database';
import { rooms } from '../../platform/live';

/** Tells the organisation's open apps that a location or a form has changed. */
export const announceSetup = (trx: Db, orgId: string) =>
  publish(trx, [
    {
      kind: 'emit',
      rooms: [rooms.organisation(orgId)],
      event: SETUP_CHANGED,
      payload: {},
    },
  ]);
