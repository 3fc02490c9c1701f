import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { API_ERRORS, type ApiErrorBody } from '@tsuyanote/shared';
import type { Response } from 'express';

import { Refusal } from './refusal.ts';
import { describeFault } from './request-log.ts';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Nest's and Express's own errors both carry a status.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  return new Refusal(status < 500 ? 'invalid_input' : 'server_error');
}

@Catch()
export class ErrorReplyFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response<ApiErrorBody>>();
    const { code, message, fields } = toRefusal(error);
    const { status } = API_ERRORS[code];
    if (status >= 500) response.req.log.error(describeFault(error), 'fault');
    response.status(status).json({ error: { code, message, fields } });
  }
}
