import { Module } from '@nestjs/common';

import { SyncModule } from '../sync/sync.module.ts';
import { BookingsController } from './bookings.controller.ts';
import { BookingsService } from './bookings.service.ts';

@Module({
  imports: [SyncModule],
  controllers: [BookingsController],
  providers: [BookingsService],
})
export class BookingsModule {}
