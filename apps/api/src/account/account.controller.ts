import { Controller, Delete, HttpCode } from '@nestjs/common';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { AccountService } from './account.service.ts';

@Controller()
export class AccountController {
  constructor(private readonly account: AccountService) {}

  @Delete('account/media')
  @HttpCode(204)
  deleteMedia(@OwnerId() ownerId: string): Promise<void> {
    return this.account.deleteMedia(ownerId);
  }

  @Delete('account/data')
  @HttpCode(204)
  deleteData(@OwnerId() ownerId: string): Promise<void> {
    return this.account.deleteData(ownerId);
  }

  @Delete('auth/account')
  @HttpCode(204)
  deleteAccount(@OwnerId() ownerId: string): Promise<void> {
    return this.account.deleteAccount(ownerId);
  }
}
