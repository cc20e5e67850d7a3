import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { LimitPerIp } from '../rate-limit/ip-rate-limit.guard.js';
import { CurrentSession, Public } from './access-token.guard.js';
import {
  type AuthTokens,
  authTokensSchema,
  type CodeRequest,
  codeRequestSchema,
  type RefreshRequest,
  refreshRequestSchema,
  type VerifyRequest,
  verifyRequestSchema,
} from './dto/auth.dto.js';
import { type AuthenticatedSession, SessionService } from './session.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
@ApiErrorResponses()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionService,
  ) {}

  @Post('request-code')
  @Public()
  @LimitPerIp('signIn')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'A code was sent, whether or not the address has an account.' })
  requestCode(@Body({ schema: codeRequestSchema }) body: CodeRequest): Promise<void> {
    return this.signIn.sendCode(body.email, body.language ?? 'sv');
  }

  @Post('verify')
  @Public()
  @LimitPerIp('signIn')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'A new session. The first one creates the account.', standardSchema: authTokensSchema })
  verifyCode(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<AuthTokens> {
    return this.signIn.verifyCode(body.email, body.code);
  }

  @Post('refresh')
  @Public()
  @LimitPerIp('general')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    description: 'New tokens. The presented refresh token stays valid until the new one is used.',
    standardSchema: authTokensSchema,
  })
  refreshTokens(@Body({ schema: refreshRequestSchema }) body: RefreshRequest): Promise<AuthTokens> {
    return this.sessions.rotateRefreshToken(body.refreshToken);
  }

  @Post('logout')
  @ApiBearerAuth()
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: 'The session and its push token are removed.' })
  logOut(@CurrentSession() session: AuthenticatedSession): Promise<void> {
    return this.sessions.endSession(session.id);
  }
}
