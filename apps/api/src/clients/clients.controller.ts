import { Body, Controller, Delete, HttpCode, Put } from '@nestjs/common';
import {
  clientBodySchema,
  type Client,
  type ClientBody,
} from '@tsuyanote/shared';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { claimRow, IdParam, InstantQuery } from '../http/validation.ts';
import { RowRemovalService } from '../sync/row-removal.service.ts';
import { ClientsService } from './clients.service.ts';

@Controller('clients')
export class ClientsController {
  constructor(
    private readonly clients: ClientsService,
    private readonly removal: RowRemovalService,
  ) {}

  @Put(':id')
  put(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @Body({ schema: clientBodySchema }) body: ClientBody,
  ): Promise<Client> {
    return this.clients.putClient(claimRow(body, ownerId, id));
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @InstantQuery('at') at?: string,
  ): Promise<void> {
    return this.removal.remove(ownerId, { type: 'client', id }, at);
  }
}
