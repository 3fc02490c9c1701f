import type { NextFunction, Request, Response } from 'express';

export const SERVER_TIME_HEADER = 'X-Server-Time';

/** Marks a reply as this server's, and sets the phone's clock, so it must not be cached. */
export function stampServerTime(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.setHeader(SERVER_TIME_HEADER, new Date().toISOString());
  response.setHeader('Cache-Control', 'no-store');
  next();
}
