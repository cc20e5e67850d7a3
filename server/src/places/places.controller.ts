import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access-token.guard.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';
import { LimitPerIp } from '../rate-limit/ip-rate-limit.guard.js';
import { type PlaceResult, placeResultSchema, type PlacesQuery, placesQuerySchema } from './dto/places.dto.js';
import { PlacesService } from './places.service.js';

@Controller('places')
@Public()
@LimitPerIp('general')
@ApiErrorResponses()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOkResponse({ description: 'At most 20 towns and sites, best first.', standardSchema: placeResultSchema.array() })
  searchPlaces(@Query({ schema: placesQuerySchema }) query: PlacesQuery): PlaceResult[] {
    return this.places.searchPlaces(query.q);
  }
}
