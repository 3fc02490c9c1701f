import { Injectable } from '@nestjs/common';
import { CLIENT_GROUPS, mergeNewer, type Client } from '@tsuyanote/shared';

import { OwnerLock } from '../database/owner-lock.ts';
import { ownedRow, sentColumns } from '../database/queries.ts';
import { clients } from '../database/salon.tables.ts';
import { refuseIfDeleted } from '../sync/tombstones.ts';

@Injectable()
export class ClientsService {
  constructor(private readonly lock: OwnerLock) {}

  put(incoming: Client): Promise<Client> {
    const { ownerId, id } = incoming;
    const thisRow = ownedRow(clients, ownerId, id);

    return this.lock.write(ownerId, async (write) => {
      const { tx, nextSyncedAt } = write;
      const [stored] = await tx
        .select(sentColumns(clients))
        .from(clients)
        .where(thisRow);
      if (!stored) await refuseIfDeleted(write, { type: 'client', id });

      const merged = mergeNewer(CLIENT_GROUPS, stored, incoming);
      if (merged === stored) return stored;

      const row = { ...merged, syncedAt: nextSyncedAt() };
      await (stored
        ? tx.update(clients).set(row).where(thisRow)
        : tx.insert(clients).values(row));
      return merged;
    });
  }
}
