import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { ErrorResponse } from '@sorrel/contracts';
import type { Response } from 'express';

import { convertError } from './convert-error';
import { describeError, type Logger } from './logger';
import { REQUEST_ID_HEADER } from './request-logger';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response<ErrorResponse>>();
    const requestId = String(response.getHeader(REQUEST_ID_HEADER));
    const { status, reason, message, fieldErrors } = convertError(error);
    if (status >= 500) {
      this.logger.error({ requestId, error: describeError(error) }, 'Request failed');
    }
    response.status(status).json({ reason, message, fieldErrors, requestId });
  }
}
