import { Controller, Get, Query } from '@nestjs/common';
import { dateRangeSchema, type DateRange, type DaySummary, type Page } from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access, Principal } from '../access/access.decorators';
import type { StaffPrincipal } from '../sessions/principals';
import { DayTotalsService } from './day-totals.service';

@Controller('patients/:patientId/day-totals')
@Access('staff')
export class DayTotalsController {
  constructor(private readonly dayTotalsService: DayTotalsService) {}

  @Get()
  listDayTotals(
    @Principal() { staff }: StaffPrincipal,
    @IdParam('patientId') patientId: string,
    @Query({ schema: dateRangeSchema }) query: DateRange,
  ): Promise<Page<DaySummary>> {
    return this.dayTotalsService.listDayTotals(staff, patientId, query);
  }
}
