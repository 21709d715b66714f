import { publish } from '../../platform/bus';
import { inBatches, type Db } from '../../platform/database';
import { rooms } from '../../platform/live';

const ROOMS_PER_MESSAGE = 100;

/** Makes changes to one organisation's staff take turns, so that two can't each leave the other as last administrator. */
export const lockStaff = (trx: Db, orgId: string) =>
  trx
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .forNoKeyUpdate()
    .execute();

/** Closes these people's sockets. Their apps reconnect, are admitted by their new role and read their profile again. */
export const readmit = (trx: Db, userIds: string[]) =>
  publish(
    trx,
    [...inBatches(userIds, ROOMS_PER_MESSAGE)].map(ids => ({
      kind: 'disconnect',
      rooms: ids.map(rooms.user),
    })),
  );
