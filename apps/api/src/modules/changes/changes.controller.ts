import { Controller, Get, Query } from '@nestjs/common';
import { changesQuerySchema, type Changes, type ChangesQuery } from '@sorrel/contracts';

import { Access, Principal } from '../access/access.decorators';
import type { PatientPrincipal } from '../sessions/principals';
import { ChangesService } from './changes.service';

@Controller('me/changes')
@Access('patient')
export class ChangesController {
  constructor(private readonly changesService: ChangesService) {}

  @Get()
  getChanges(
    @Principal() principal: PatientPrincipal,
    @Query({ schema: changesQuerySchema }) query: ChangesQuery,
  ): Promise<Changes> {
    return this.changesService.getChanges(principal, query);
  }
}
