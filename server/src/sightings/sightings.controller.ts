import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-token.guard.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { LimitPerIp } from '../rate-limit/ip-rate-limit.guard.js';
import {
  type NearbySighting,
  nearbySightingSchema,
  type SightingsQuery,
  sightingsQuerySchema,
} from './dto/sightings.dto.js';
import { FeedService } from './feed.service.js';

@Controller('sightings')
@Public()
@LimitPerIp('general')
@ApiErrorResponses()
export class SightingsController {
  constructor(private readonly feed: FeedService) {}

  @Get()
  @ApiOkResponse({
    description: 'At most 1,000 sightings, rarest first and then nearest, with repeats merged.',
    standardSchema: nearbySightingSchema.array(),
  })
  listSightings(@Query({ schema: sightingsQuerySchema }) query: SightingsQuery): Promise<NearbySighting[]> {
    return this.feed.listNearbySightings(query);
  }
}
