import { idSchema, type Page } from '@sorrel/contracts';
import * as z from 'zod';

import { createFieldException } from './validation';

const integerCursorSchema = z.coerce.number().int().min(0);

function parseCursor<Value>(schema: z.ZodType<Value>, cursor: string): Value {
  const result = schema.safeParse(cursor);
  if (!result.success) {
    throw createFieldException('cursor', 'invalid_format', 'is not a nextCursor of this list');
  }
  return result.data;
}

export function parseIntegerCursor(cursor = '0'): number {
  return parseCursor(integerCursorSchema, cursor);
}

export function parseIdCursor(cursor: string): string {
  return parseCursor(idSchema, cursor);
}

/** `rows` comes from a query with limit `pageSize + 1`; the extra row signals a next page. */
export function createOffsetPage<Item>(rows: Item[], pageSize: number, offset: number): Page<Item> {
  const hasMore = rows.length > pageSize;
  return { items: rows.slice(0, pageSize), nextCursor: hasMore ? String(offset + pageSize) : null };
}

/** Like `createOffsetPage`, with the last item's id as the cursor, which inserts do not shift. */
export function createKeysetPage<Item extends { id: string | number }>(
  rows: Item[],
  pageSize: number,
): Page<Item> {
  const items = rows.slice(0, pageSize);
  return { items, nextCursor: rows.length > pageSize ? String(items.at(-1)?.id) : null };
}
