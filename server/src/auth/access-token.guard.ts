import { type CanActivate, createParamDecorator, type ExecutionContext, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { type AuthenticatedSession, createUnauthorizedError, SessionService } from './session.service.js';

interface AuthenticatedRequest extends Request {
  session: AuthenticatedSession;
}

const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a controller or route from `AccessTokenGuard`. */
export const Public = () => SetMetadata(IS_PUBLIC, true);

export const CurrentSession = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<AuthenticatedRequest>().session,
);

/** Global guard: every route needs the bearer token of a live session unless it is marked `@Public()`. */
@Injectable()
export class AccessTokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC, [context.getHandler(), context.getClass()])) return true;
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!accessToken) throw createUnauthorizedError();
    request.session = await this.sessions.authenticate(accessToken);
    return true;
  }
}
