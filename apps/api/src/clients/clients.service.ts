import { Injectable } from '@nestjs/common';
import { CLIENT_GROUPS, type Client } from '@tsuyanote/shared';

import { OwnerLock } from '../database/owner-lock.ts';
import { createUpsert } from '../sync/upsert-row.ts';

const upsertClient = createUpsert<keyof typeof CLIENT_GROUPS, Client>(
  'client',
  CLIENT_GROUPS,
);

@Injectable()
export class ClientsService {
  constructor(private readonly lock: OwnerLock) {}

  putClient(incoming: Client): Promise<Client> {
    return this.lock.write(incoming.ownerId, (write) =>
      upsertClient(write, incoming),
    );
  }
}
