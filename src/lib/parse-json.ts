import type { ZodType } from 'zod';

/** Returns `null` if `text` is not JSON or does not satisfy `schema`. */
export function parseJson<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  }
  catch {
    return null;
  }
}
