import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route's pattern, since a URL can hold anything a caller typed. */
export function logRequests(logger: Logger): RequestHandler {
  const summarise = (
    request: Request,
    response: Response,
    ms: number,
  ): object => ({
    method: request.method,
    route: (request.route as { path: string } | undefined)?.path,
    status: response.statusCode,
    ms,
  });
  type Timing = { responseTime: number };

  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    genReqId: (_request, response) => {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: (request, response, timing: Timing) =>
      summarise(request, response, timing.responseTime),
    customErrorObject: (request, response, _error, timing: Timing) =>
      summarise(request, response, timing.responseTime),
  });
}

/** Leaves out the message, which can quote a query's parameters. */
export function describeFault(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const { code } = (error.cause ?? error) as { code?: string };
  const frames = error.stack?.replace(error.message, '');
  return { kind: error.constructor.name, code, frames };
}
