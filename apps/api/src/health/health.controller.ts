import { Controller, Get } from '@nestjs/common';

import { Public } from '../auth/decorators/public.decorator.ts';
import { Database } from '../database/database.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @Get()
  async probe(): Promise<{ status: 'ok' }> {
    await this.database.pool.query('select 1');
    return { status: 'ok' };
  }
}
