import { Controller, Get } from '@nestjs/common';

import { Public } from '../auth/decorators/public.decorator.ts';
import { SkipRateLimit } from '../auth/decorators/skip-rate-limit.decorator.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @SkipRateLimit()
  @Get()
  async getHealth(): Promise<{ status: 'ok' }> {
    if (!(await this.database.isReachable())) throw new ApiError('unavailable');
    return { status: 'ok' };
  }
}
