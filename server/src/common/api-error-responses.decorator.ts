import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { errorResponseSchema } from './api-error.js';

export function ApiErrorResponses() {
  return applyDecorators(
    ApiResponse({
      status: 'default',
      description: 'An error.',
      standardSchema: errorResponseSchema,
      headers: {
        'Retry-After': { description: 'Seconds to wait. Sent with status 429.', schema: { type: 'integer' } },
      },
    }),
  );
}
