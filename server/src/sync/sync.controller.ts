import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession } from '../auth/access-token.guard.js';
import type { AuthenticatedSession } from '../auth/session.service.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { type SyncRequest, syncRequestSchema, type SyncResponse, syncResponseSchema } from './dto/sync.dto.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
@ApiBearerAuth()
@ApiErrorResponses()
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description: 'The next page of changes after `cursor`, and the winning version of every valid uploaded record.',
    standardSchema: syncResponseSchema,
  })
  syncRecords(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: syncRequestSchema }) body: SyncRequest,
  ): Promise<SyncResponse> {
    return this.sync.syncRecords(session.userId, body);
  }
}
