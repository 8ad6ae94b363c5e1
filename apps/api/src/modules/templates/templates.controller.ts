import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Put, Query } from '@nestjs/common';
import {
  templateQuerySchema,
  templateSaveSchema,
  type Page,
  type Template,
  type TemplateQuery,
  type TemplateSave,
  type TemplateSummary,
} from '@sorrel/contracts';

import { IdParam } from '../../common/id-param';
import { Access } from '../access/access.decorators';
import { TemplatesService } from './templates.service';

@Controller('templates')
export class TemplatesController {
  constructor(private readonly templatesService: TemplatesService) {}

  @Get()
  @Access('staff')
  listTemplates(
    @Query({ schema: templateQuerySchema }) query: TemplateQuery,
  ): Promise<Page<TemplateSummary>> {
    return this.templatesService.listTemplates(query);
  }

  @Get(':templateId')
  @Access('staff')
  getTemplate(@IdParam('templateId') templateId: string): Promise<Template> {
    return this.templatesService.getTemplate(templateId);
  }

  @Put(':templateId')
  @Access('admin')
  saveTemplate(
    @IdParam('templateId') templateId: string,
    @Body({ schema: templateSaveSchema }) body: TemplateSave,
  ): Promise<Template> {
    return this.templatesService.saveTemplate(templateId, body);
  }

  @Delete(':templateId')
  @Access('admin')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteTemplate(@IdParam('templateId') templateId: string): Promise<void> {
    return this.templatesService.deleteTemplate(templateId);
  }
}
