import * as v from 'valibot';

/** By field name, the value to use in place of an enum value that the schema does not know. */
export type EnumFallbacks = Record<PropertyKey, unknown>;

/** Changes the issue's input in place so that it no longer applies. Returns false if it cannot. */
function repairIssue({ path }: v.GenericIssue, fallbacks: EnumFallbacks): boolean {
  const field = path?.at(-1);
  if (field?.type === 'object' && field.key in fallbacks && field.value !== fallbacks[field.key]) {
    field.input[field.key] = fallbacks[field.key];
    return true;
  }
  const item = path?.filter((pathItem) => pathItem.type === 'array').at(-1);
  if (!item || !Array.isArray(item.input)) return false;
  item.input.splice(item.key, 1);
  return true;
}

/**
 * Parses JSON from a server that may be newer than `schema`. An unknown enum value takes its
 * fallback. Any other mismatch drops the innermost array item that contains it. Returns null if a
 * mismatch has neither a fallback nor an array around it.
 */
export function parseLeniently<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: unknown,
  fallbacks: EnumFallbacks = {},
): { value: Value; isPartial: boolean } | null {
  let result = v.safeParse(schema, json);
  if (result.success) return { value: result.output, isPartial: false };

  const copy: unknown = JSON.parse(JSON.stringify(json ?? null));
  // An issue refers to the input that was parsed, and `json` must stay unchanged.
  result = v.safeParse(schema, copy);
  while (!result.success) {
    if (!repairIssue(result.issues[0], fallbacks)) return null;
    result = v.safeParse(schema, copy);
  }
  return { value: result.output, isPartial: true };
}
