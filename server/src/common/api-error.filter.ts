import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, HttpStatus, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError } from '../database/connection-errors.js';
import { ApiError } from './api-error.js';
import { describeError } from './describe-error.js';

/** Gives every failure the `{ code, message }` shape of the API contract. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = error instanceof ApiError ? error : this.convertError(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (apiError.retryAfterSeconds !== undefined) response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.getStatus()).json(apiError.getResponse());
  }

  private convertError(error: unknown): ApiError {
    const status = getHttpStatus(error);
    if (status === HttpStatus.NOT_FOUND) return new ApiError('not_found', 'No route matches the method and path.');
    if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
      return new ApiError('payload_too_large', 'The request body exceeds the size limit of the route.');
    }
    if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
      return new ApiError('invalid_request', 'The request is malformed. A body must be JSON in UTF-8.');
    }
    this.logger.error(`Request failed: ${describeError(error)}`);
    return isConnectionError(error)
      ? new ApiError('database_unavailable', 'The database does not answer. Retry later.')
      : new ApiError('internal_error', 'The request failed on the server.');
  }
}

function getHttpStatus(error: unknown): HttpStatus {
  if (error instanceof HttpException) return error.getStatus();
  // The errors of Express middleware carry their status as a property.
  if (error instanceof Error && 'status' in error && typeof error.status === 'number') return error.status;
  return HttpStatus.INTERNAL_SERVER_ERROR;
}
