import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Public } from '../auth/access-token.guard.js';
import { ApiErrorResponses } from '../common/api-error-responses.decorator.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

@Controller('health')
@Public()
@ApiErrorResponses()
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @ApiOkResponse({ description: 'The database answers.', standardSchema: healthSchema })
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
