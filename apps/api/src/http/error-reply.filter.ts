import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { API_ERRORS, type ApiErrorBody } from '@tsuyanote/shared';
import type { Response } from 'express';

import type { Database } from '../database/database.ts';
import { ApiError, RateLimitError } from './api-error.ts';
import { describeFault } from './request-log.ts';

@Catch()
export class ErrorReplyFilter implements ExceptionFilter {
  constructor(private readonly database: Database) {}

  async catch(error: unknown, host: ArgumentsHost): Promise<void> {
    const response = host.switchToHttp().getResponse<Response<ApiErrorBody>>();
    const { code, message, fields } = await this.toApiError(error);
    const { status } = API_ERRORS[code];
    if (status >= 500) response.req.log.error(describeFault(error), 'fault');
    if (error instanceof RateLimitError)
      response.setHeader('Retry-After', error.retryAfterSeconds);
    response.status(status).json({ error: { code, message, fields } });
  }

  private async toApiError(error: unknown): Promise<ApiError> {
    if (error instanceof ApiError) return error;
    // Nest's and Express's own errors both carry a status.
    const { status = 500 } = error as { status?: number };
    if (status === 404) return new ApiError('not_found');
    if (status === 413) return new ApiError('too_large');
    if (status < 500) return new ApiError('invalid_input');
    return new ApiError(
      (await this.database.isReachable()) ? 'server_error' : 'unavailable',
    );
  }
}
