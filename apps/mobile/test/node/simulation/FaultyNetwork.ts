import { ROW_TYPES } from '@tsuyanote/shared';

import { BackendError } from '../../../src/api/BackendError';

export const FAULTS = [
  'offline',
  'proxy403',
  'lostResponse',
  'duplicate',
  'delayedRequest',
];

/** Delivers calls to the server with injected faults, and records what the server accepted. */
export class FaultyNetwork {
  /** The newest accepted delete time of each row id, including cascaded rows. */
  deleteTimes = new Map();
  /** The newest accepted photo time of each booking id. */
  photoTimes = new Map();
  delayedCalls = [];

  constructor(server) {
    this.server = server;
  }

  /** Returns an interceptor that applies `faults` to successive calls, repeating the list. */
  createInterceptor(faults) {
    let callCount = 0;
    return async (name, send, args) => {
      const fault = faults[callCount++ % faults.length];
      const deliverCall = () => this.recordCall(name, send, args);
      if (fault === 'offline') throw new BackendError('no_connection');
      if (fault === 'proxy403') throw new BackendError('unmarked');
      if (fault === 'duplicate' || fault === 'delayedRequest')
        this.delayedCalls.push(deliverCall);
      if (fault === 'lostResponse') await deliverCall().catch(() => undefined);
      if (fault === 'lostResponse' || fault === 'delayedRequest')
        throw new BackendError('timeout');
      return deliverCall();
    };
  }

  async deliverDelayedCalls() {
    for (const deliverCall of this.delayedCalls.splice(0).reverse())
      await deliverCall().catch(() => undefined);
  }

  async recordCall(name, send, [row, deletedAt]) {
    const listIds = () =>
      ROW_TYPES.flatMap(this.server.listRows).map(({ id }) => id);
    const idsBefore = listIds();
    // The fake applies a row call synchronously, so no other call runs between the snapshots.
    const response = send();
    const idsAfter = listIds();
    const result = await response;

    if (name === 'putPhoto')
      keepNewest(this.photoTimes, row.bookingId, row.updatedAt);
    if (name === 'deleteRow') {
      for (const id of [
        row.id,
        ...idsBefore.filter((oldId) => !idsAfter.includes(oldId)),
      ])
        keepNewest(this.deleteTimes, id, deletedAt);
    }
    return result;
  }
}

function keepNewest(times, id, time) {
  if (time > (times.get(id) ?? '')) times.set(id, time);
}
