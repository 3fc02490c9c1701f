import { Body, Controller, Put } from '@nestjs/common';
import {
  profileBodySchema,
  type Profile,
  type ProfileBody,
} from '@tsuyanote/shared';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { claimRow } from '../http/validation.ts';
import { ProfileService } from './profile.service.ts';

@Controller('profile')
export class ProfileController {
  constructor(private readonly profile: ProfileService) {}

  @Put()
  put(
    @OwnerId() ownerId: string,
    @Body({ schema: profileBodySchema }) body: ProfileBody,
  ): Promise<Profile> {
    return this.profile.put(claimRow(body, ownerId, ownerId));
  }
}
