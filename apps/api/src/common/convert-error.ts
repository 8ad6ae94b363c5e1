import { HttpException } from '@nestjs/common';

import { isDatabaseUnavailable } from '../database/database-errors';
import { ApiException } from './api-exception';

function getHttpStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  // Express middleware, such as the body parser, reports its status in a property.
  if (error instanceof Error && 'status' in error && typeof error.status === 'number') {
    return error.status;
  }
  return 500;
}

/** Uses fixed messages, because a library's message may quote the request or a query. */
export function convertError(error: unknown): ApiException {
  if (error instanceof ApiException) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiException('unavailable', 'The database is unavailable');
  }
  const status = getHttpStatus(error);
  if (status === 404) return new ApiException('not_found', 'No route matches the request');
  if (status === 413) {
    return new ApiException('payload_too_large', "body: exceeds the route's size limit");
  }
  if (status === 429) return new ApiException('rate_limited', 'The request rate limit is exceeded');
  if (status < 500) {
    return new ApiException('validation_failed', "The request's URL or body is malformed");
  }
  return new ApiException('internal_error', 'An unexpected error occurred');
}
