import { Inject, Injectable } from '@nestjs/common';
import type {
  Page,
  Template,
  TemplateInput,
  TemplateOverview,
  TemplateQuery,
  TemplateSummary,
  TemplateUpdate,
} from '@sorrel/contracts';
import { getTemplateOverview } from '@sorrel/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createOffsetPage, parseIntegerCursor } from '../../common/pagination';
import { assertRevision } from '../../common/validation';
import { DATABASE, type Database } from '../../database/database';
import { containsText, getFirstRow } from '../../database/queries';
import { templates } from './templates.table';

const PAGE_SIZE = 50;

function flattenOverview<Row extends { overview: TemplateOverview }>({
  overview,
  ...fields
}: Row): Omit<Row, 'overview'> & TemplateOverview {
  return { ...fields, ...overview };
}

function createNotFoundException(templateId: string): ApiException {
  return new ApiException('not_found', `No template has id ${templateId}`);
}

@Injectable()
export class TemplatesService {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    @Inject(CLOCK) private readonly clock: Clock,
  ) {}

  async listTemplates({ search, category, cursor }: TemplateQuery): Promise<Page<TemplateSummary>> {
    const offset = parseIntegerCursor(cursor);
    const { items, ...summaryColumns } = getTableColumns(templates);
    const rows = await this.database
      .select(summaryColumns)
      .from(templates)
      .where(
        and(
          search ? containsText(templates.name, search) : undefined,
          category ? eq(sql`${templates.overview} ->> 'category'`, category) : undefined,
        ),
      )
      .orderBy(sql`lower(${templates.name})`, templates.id)
      .offset(offset)
      .limit(PAGE_SIZE + 1);
    return createOffsetPage(rows.map(flattenOverview), PAGE_SIZE, offset);
  }

  async getTemplate(templateId: string): Promise<Template> {
    const [template] = await this.database
      .select()
      .from(templates)
      .where(eq(templates.id, templateId));
    if (!template) throw createNotFoundException(templateId);
    return flattenOverview(template);
  }

  async createTemplate(input: TemplateInput): Promise<Template> {
    const rows = await this.database.insert(templates).values(this.createRow(input)).returning();
    return flattenOverview(getFirstRow(rows));
  }

  updateTemplate(templateId: string, { revision, ...input }: TemplateUpdate): Promise<Template> {
    const hasTemplateId = eq(templates.id, templateId);
    return this.database.transaction(async (transaction) => {
      const [template] = await transaction
        .select({ revision: templates.revision })
        .from(templates)
        .where(hasTemplateId)
        .for('update');
      if (!template) throw createNotFoundException(templateId);
      assertRevision(revision, template.revision);
      const rows = await transaction
        .update(templates)
        .set({ ...this.createRow(input), revision: revision + 1 })
        .where(hasTemplateId)
        .returning();
      return flattenOverview(getFirstRow(rows));
    });
  }

  async deleteTemplate(templateId: string): Promise<void> {
    await this.database.delete(templates).where(eq(templates.id, templateId));
  }

  private createRow(input: TemplateInput): typeof templates.$inferInsert {
    return {
      ...input,
      overview: getTemplateOverview(input.items),
      updatedAt: getTimestamp(this.clock),
    };
  }
}
