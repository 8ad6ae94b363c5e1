import type { TemplateItem, TemplateOverview } from '@sorrel/contracts';
import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../../database/columns';

export const templates = pgTable('templates', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  revision: integer().notNull().default(1),
  /** Derived from `items` on each write, so that a list reads no items. */
  overview: jsonb().$type<TemplateOverview>().notNull(),
  items: jsonb().$type<TemplateItem[]>().notNull(),
  updatedAt: isoTimestamp().notNull(),
});
