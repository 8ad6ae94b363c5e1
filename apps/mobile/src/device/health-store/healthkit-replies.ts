import * as z from 'zod';

// react-native-health's type declarations differ from what its native code returns: errors are
// objects, not strings, and sleep values are strings, not numbers. Replies are parsed instead.

/** The library writes offsets as `-0500`, but ECMAScript only specifies `-05:00`. */
const dateSchema = z.string().transform((text) => new Date(text.replace(/(\d\d)(\d\d)$/, '$1:$2')));

export const bucketsSchema = z.array(z.object({ value: z.number(), startDate: dateSchema }));

export const quantitySamplesSchema = z.array(
  z.object({ id: z.string(), value: z.number(), startDate: dateSchema }),
);

export const sleepSamplesSchema = z.array(
  z.object({ value: z.string(), startDate: dateSchema, endDate: dateSchema }),
);

export const workoutsSchema = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      activityName: z.string(),
      start: dateSchema,
      /** Seconds, without pauses. */
      duration: z.number(),
      /** Kilocalories, and 0 when the workout recorded none. */
      calories: z.number(),
    }),
  ),
});

/** Calls a callback-style method of react-native-health and parses its reply with `schema`. */
export async function callHealthKit<Reply>(
  schema: z.ZodType<Reply>,
  callMethod: (callback: (error: unknown, reply: unknown) => void) => void,
): Promise<Reply> {
  const reply = await new Promise((resolve, reject) => {
    callMethod((error, result) => {
      if (error) reject(new Error('HealthKit call failed', { cause: error }));
      else resolve(result);
    });
  });
  return schema.parse(reply);
}
