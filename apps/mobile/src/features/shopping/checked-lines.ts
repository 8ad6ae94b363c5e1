import type { ShoppingLine } from '@sorrel/domain';
import * as z from 'zod';

import { i18n } from '../../i18n';

/** `quantity` is the line's quantity when she checked it, or undefined when that is unknown. */
const checkedLineSchema = z.object({ key: z.string(), quantity: z.string().nullish() });

export type CheckedLine = z.infer<typeof checkedLineSchema>;

// A phone may still hold check marks that were stored as bare keys.
const bareKeySchema = z.string().transform((key): CheckedLine => ({ key }));

export const CHECKED_LINES_BY_WEEK = {
  name: 'shopping-checked-keys',
  schema: z.record(z.string(), z.array(z.union([checkedLineSchema, bareKeySchema]))),
  defaultValue: {},
};

/** Returns the quantity that she checked if a later version has changed it, and otherwise null. */
export function getPreviousQuantity(
  line: ShoppingLine,
  checkedLine: CheckedLine | undefined,
): string | null {
  if (checkedLine?.quantity === undefined || checkedLine.quantity === line.quantity) return null;
  return checkedLine.quantity ?? i18n.t('shopping.oneBatch');
}

/** A checked line whose quantity changed is included, because she may need more. */
export function listLinesToBuy(
  lines: readonly ShoppingLine[],
  checkedLinesByKey: ReadonlyMap<string, CheckedLine>,
): ShoppingLine[] {
  return lines.flatMap((line) => {
    const checkedLine = checkedLinesByKey.get(line.key);
    if (!checkedLine) return [line];
    const previousQuantity = getPreviousQuantity(line, checkedLine);
    if (!previousQuantity) return [];
    const quantity = i18n.t('shopping.changedQuantity', {
      quantity: line.quantity ?? i18n.t('shopping.oneBatch'),
      previousQuantity,
    });
    return [{ ...line, quantity }];
  });
}
