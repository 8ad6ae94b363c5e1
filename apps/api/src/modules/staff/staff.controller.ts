import { Body, Controller, Get, HttpCode, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import {
  pageQuerySchema,
  staffInputSchema,
  staffUpdateSchema,
  type Page,
  type PageQuery,
  type Staff,
  type StaffInput,
  type StaffUpdate,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access } from '../access/access.decorators';
import { StaffService } from './staff.service';

@Controller('staff')
@Access('admin')
export class StaffController {
  constructor(private readonly staffService: StaffService) {}

  @Get()
  listStaff(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Staff>> {
    return this.staffService.listStaff(query);
  }

  @Post()
  createStaff(@Body({ schema: staffInputSchema }) body: StaffInput): Promise<Staff> {
    return this.staffService.createStaff(body);
  }

  @Patch(':staffId')
  updateStaff(
    @IdParam('staffId') staffId: string,
    @Body({ schema: staffUpdateSchema }) body: StaffUpdate,
  ): Promise<Staff> {
    return this.staffService.updateStaff(staffId, body);
  }

  @Post(':staffId/deactivate')
  @HttpCode(HttpStatus.OK)
  deactivateStaff(@IdParam('staffId') staffId: string): Promise<Staff> {
    return this.staffService.updateStaff(staffId, { active: false });
  }

  @Post(':staffId/reactivate')
  @HttpCode(HttpStatus.OK)
  reactivateStaff(@IdParam('staffId') staffId: string): Promise<Staff> {
    return this.staffService.updateStaff(staffId, { active: true });
  }
}
