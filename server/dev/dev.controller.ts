import { Body, Controller, Get, HttpCode, HttpStatus, Inject, Post, Query } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { PushDispatcher } from '../src/alerts/push-dispatcher.js';
import { Public } from '../src/auth/access-token.guard.js';
import { Catalog } from '../src/catalog/catalog.js';
import { ApiError } from '../src/common/api-error.js';
import {
  calendarDateSchema,
  countSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_PLACE_NAME_LENGTH,
  speciesIdSchema,
} from '../src/common/field-schemas.js';
import { type Email, Mailer } from '../src/mail/mailer.js';
import { PushSender } from '../src/push/push-sender.js';
import { IngestionService } from '../src/sightings/ingestion.service.js';
import type { FakeMailer } from './fake-mailer.js';
import type { FakePushSender, PushMessage } from './fake-push-sender.js';

const injectedSightingSchema = z.object({
  sightingId: createTextSchema(200).min(1),
  speciesId: speciesIdSchema,
  observedOn: calendarDateSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: createTextSchema(MAX_PLACE_NAME_LENGTH),
  count: countSchema.nullable().default(null),
});

export type InjectedSighting = z.infer<typeof injectedSightingSchema>;

@Controller('dev')
@Public()
export class DevController {
  constructor(
    @Inject(Mailer) private readonly mailer: FakeMailer,
    @Inject(PushSender) private readonly pushSender: FakePushSender,
    private readonly dataSource: DataSource,
    private readonly catalog: Catalog,
    private readonly ingestion: IngestionService,
    private readonly pushDispatcher: PushDispatcher,
  ) {}

  @Get('emails')
  listEmails(@Query('recipient', { schema: z.string().optional() }) recipient?: string): Email[] {
    return this.mailer.listEmails(recipient);
  }

  @Get('push-messages')
  listPushMessages(@Query('token', { schema: z.string().optional() }) token?: string): PushMessage[] {
    return this.pushSender.listMessages(token);
  }

  @Post('sightings')
  @HttpCode(HttpStatus.NO_CONTENT)
  async injectSighting(@Body({ schema: injectedSightingSchema }) body: InjectedSighting): Promise<void> {
    const { speciesId, ...fields } = body;
    const species = this.catalog.findSpecies(speciesId);
    if (!species) throw new ApiError('invalid_request', `speciesId: "${speciesId}" is not in the catalogue`);
    const { newAlerts } = await this.dataSource.transaction((transaction) =>
      this.ingestion.ingestSightings(transaction, [[{ ...fields, species }]]),
    );
    await this.pushDispatcher.sendAlerts(newAlerts);
  }
}
