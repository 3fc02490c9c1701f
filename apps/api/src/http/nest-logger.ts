import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

import { describeFault } from './request-log.ts';

/** Logs Nest's own errors, such as a failed cron job, without their messages. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: () => undefined,
    warn: () => undefined,
    error: (error: unknown) => logger.error(describeFault(error), 'fault'),
  };
}
