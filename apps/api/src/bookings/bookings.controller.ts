import { Body, Controller, Delete, HttpCode, Put } from '@nestjs/common';
import {
  bookingBodySchema,
  type Booking,
  type BookingBody,
} from '@tsuyanote/shared';

import { OwnerId } from '../auth/decorators/caller.decorator.ts';
import { claimRow, IdParam, InstantQuery } from '../http/validation.ts';
import { RowRemovalService } from '../sync/row-removal.service.ts';
import { BookingsService } from './bookings.service.ts';

@Controller('bookings')
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly removal: RowRemovalService,
  ) {}

  @Put(':id')
  put(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @Body({ schema: bookingBodySchema }) body: BookingBody,
  ): Promise<Booking> {
    return this.bookings.putBooking(claimRow(body, ownerId, id));
  }

  @Delete(':id')
  @HttpCode(204)
  remove(
    @OwnerId() ownerId: string,
    @IdParam() id: string,
    @InstantQuery('at') at?: string,
  ): Promise<void> {
    return this.removal.remove(ownerId, { type: 'booking', id }, at);
  }
}
