import { isDeepStrictEqual } from 'node:util';

import { Inject, Injectable } from '@nestjs/common';
import type {
  Page,
  Template,
  TemplateOverview,
  TemplateQuery,
  TemplateSave,
  TemplateSummary,
} from '@sorrel/contracts';
import { getTemplateOverview } from '@sorrel/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { ApiException } from '../../common/api-exception';
import { CLOCK, getTimestamp, type Clock } from '../../common/clock';
import { createOffsetPage, parseIntegerCursor } from '../../common/pagination';
import { assertRevision } from '../../common/validation';
import { DATABASE, type Database } from '../../database/database';
import { containsWords, createSearchText } from '../../database/text-search';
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
          search ? containsWords(createSearchText(templates.name), search) : undefined,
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

  /** Repeating a save whose response was lost returns the stored template, not a conflict. */
  saveTemplate(templateId: string, { revision, name, items }: TemplateSave): Promise<Template> {
    const row = {
      id: templateId,
      revision: revision + 1,
      name,
      items,
      overview: getTemplateOverview(items),
      updatedAt: getTimestamp(this.clock),
    };
    return this.database.transaction(async (transaction) => {
      if (revision === 0) await transaction.insert(templates).values(row).onConflictDoNothing();
      const hasTemplateId = eq(templates.id, templateId);
      const [storedRow] = await transaction
        .select()
        .from(templates)
        .where(hasTemplateId)
        .for('update');
      if (!storedRow) throw createNotFoundException(templateId);
      const isAlreadySaved = storedRow.name === name && isDeepStrictEqual(storedRow.items, items);
      if (isAlreadySaved) return flattenOverview(storedRow);

      assertRevision(revision, storedRow.revision);
      await transaction.update(templates).set(row).where(hasTemplateId);
      return flattenOverview(row);
    });
  }

  async deleteTemplate(templateId: string): Promise<void> {
    await this.database.delete(templates).where(eq(templates.id, templateId));
  }
}
