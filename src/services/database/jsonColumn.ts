import * as z from 'zod';

/** Returns the schema of a TEXT column that holds `valueSchema` as JSON. */
export function createJsonColumnSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((text): unknown => JSON.parse(text))
    .pipe(valueSchema);
}
