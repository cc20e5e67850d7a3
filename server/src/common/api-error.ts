import { HttpException, HttpStatus } from '@nestjs/common';
import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: HttpStatus.BAD_REQUEST,
  invalid_code: HttpStatus.BAD_REQUEST,
  expired_code: HttpStatus.BAD_REQUEST,
  unauthorized: HttpStatus.UNAUTHORIZED,
  invalid_refresh_token: HttpStatus.UNAUTHORIZED,
  not_found: HttpStatus.NOT_FOUND,
  payload_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  too_many_attempts: HttpStatus.TOO_MANY_REQUESTS,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
  mail_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  database_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. The app chooses its own text from `code`.'),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends HttpException {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super({ code, message }, STATUS_BY_ERROR_CODE[code]);
  }
}
