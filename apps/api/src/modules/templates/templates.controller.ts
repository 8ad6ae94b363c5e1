import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  templateInputSchema,
  templateQuerySchema,
  templateUpdateSchema,
  type Page,
  type Template,
  type TemplateInput,
  type TemplateQuery,
  type TemplateSummary,
  type TemplateUpdate,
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

  @Post()
  @Access('admin')
  createTemplate(@Body({ schema: templateInputSchema }) body: TemplateInput): Promise<Template> {
    return this.templatesService.createTemplate(body);
  }

  @Put(':templateId')
  @Access('admin')
  updateTemplate(
    @IdParam('templateId') templateId: string,
    @Body({ schema: templateUpdateSchema }) body: TemplateUpdate,
  ): Promise<Template> {
    return this.templatesService.updateTemplate(templateId, body);
  }

  @Delete(':templateId')
  @Access('admin')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteTemplate(@IdParam('templateId') templateId: string): Promise<void> {
    return this.templatesService.deleteTemplate(templateId);
  }
}
