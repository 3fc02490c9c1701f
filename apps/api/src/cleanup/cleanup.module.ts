import { Module } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';

import { MediaModule } from '../media/media.module.ts';
import { CleanupService } from './cleanup.service.ts';

@Module({
  imports: [MediaModule, ScheduleModule.forRoot()],
  providers: [CleanupService],
})
export class CleanupModule {}
