import { randomUUID } from 'node:crypto';

import type { RequestHandler } from 'express';

import type { Logger } from './logger';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Logs the route pattern, not the URL, which may hold a patient id or a searched name. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTimeMs = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      logger.info({
        requestId,
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      });
    });
    next();
  };
}
