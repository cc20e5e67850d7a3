import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse } from '@nestjs/swagger';
import { CurrentSession } from '../auth/access-token.guard.js';
import type { AuthenticatedSession } from '../auth/session.service.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { AccountService } from './account.service.js';

@Controller('account')
@ApiBearerAuth()
@ApiErrorResponses()
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'Every row of the user is removed and all sessions have ended.' })
  deleteAccount(@CurrentSession() session: AuthenticatedSession): Promise<void> {
    return this.accounts.deleteAccount(session.userId);
  }
}
