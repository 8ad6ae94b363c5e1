import * as z from 'zod';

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
