import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { ApiBearerAuth, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentSession } from '../auth/access-token.guard.js';
import type { AuthenticatedSession } from '../auth/session.service.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { AlertSettingsService } from './alert-settings.service.js';
import {
  type AlertPage,
  alertPageSchema,
  type AlertSettingsDto,
  alertSettingsSchema,
  type AlertSettingsUpdate,
  alertSettingsUpdateSchema,
  type AlertsQuery,
  alertsQuerySchema,
  type MarkReadRequest,
  markReadRequestSchema,
  type PushRegistration,
  pushRegistrationSchema,
} from './dto/alerts.dto.js';
import { InboxService } from './inbox.service.js';

@Controller()
@ApiBearerAuth()
@ApiErrorResponses()
export class AlertsController {
  constructor(
    private readonly settings: AlertSettingsService,
    private readonly inbox: InboxService,
  ) {}

  @Get('alert-settings')
  @ApiOkResponse({ description: 'The saved settings, or the defaults.', standardSchema: alertSettingsSchema })
  getAlertSettings(@CurrentSession() session: AuthenticatedSession): Promise<AlertSettingsDto> {
    return this.settings.getSettings(session);
  }

  @Put('alert-settings')
  @ApiOkResponse({ description: 'The saved settings.', standardSchema: alertSettingsSchema })
  saveAlertSettings(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: alertSettingsUpdateSchema }) body: AlertSettingsUpdate,
  ): Promise<AlertSettingsDto> {
    return this.settings.saveSettings(session, body);
  }

  @Put('push-token')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: "The session's token is saved. The account's settings are unchanged." })
  registerPushToken(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: pushRegistrationSchema }) body: PushRegistration,
  ): Promise<void> {
    return this.settings.registerPushToken(session.id, body);
  }

  @Get('alerts')
  @ApiOkResponse({ description: 'At most 50 alerts, newest first.', standardSchema: alertPageSchema })
  listAlerts(
    @CurrentSession() session: AuthenticatedSession,
    @Query({ schema: alertsQuerySchema }) query: AlertsQuery,
  ): Promise<AlertPage> {
    return this.inbox.listAlerts(session, query.cursor);
  }

  @Post('alerts/read')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiNoContentResponse({ description: "The alerts are marked as read. Ids that are not the user's are ignored." })
  markAlertsRead(
    @CurrentSession() session: AuthenticatedSession,
    @Body({ schema: markReadRequestSchema }) body: MarkReadRequest,
  ): Promise<void> {
    return this.inbox.markAlertsRead(session.userId, body.ids);
  }
}
