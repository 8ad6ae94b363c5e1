import { parseDecimalInput, parseIntegerInput } from '@sorrel/domain';
import * as z from 'zod';

// Integer fields read decimals too, so that their schema can ask for a whole number.
function parseNumberText(text: string): number | null {
  const integer = parseIntegerInput(text);
  return Number.isNaN(integer) ? parseDecimalInput(text) : integer;
}

/** Validates typed text such as "1,200" or "12,5" with `schema`. Empty text is null. */
export function createNumberTextSchema<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, string> {
  return z.string().transform<unknown>(parseNumberText).pipe(schema);
}

export function formatNumberText(value: number | null | undefined): string {
  return value?.toString() ?? '';
}
