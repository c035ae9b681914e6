import * as v from 'valibot';

type JsonContainer = Record<PropertyKey, unknown>;

/** By field name, the value to use in place of an enum value that the schema does not know. */
export type EnumFallbacks = Record<PropertyKey, unknown>;

/** The containers that `path` passes through: `root` first, and the value's parent last. */
function listAncestors(root: unknown, path: PropertyKey[]): JsonContainer[] {
  let value = root;
  return path.map((key) => {
    const container = value as JsonContainer;
    value = container[key];
    return container;
  });
}

/** Changes `json` in place so that `issue` no longer applies. Returns false if it cannot. */
function repairIssue(json: unknown, issue: v.GenericIssue, fallbacks: EnumFallbacks) {
  const path = issue.path?.map(({ key }) => String(key)) ?? [];
  const ancestors = listAncestors(json, path);
  const [parent, name = ''] = [ancestors.at(-1), path.at(-1)];
  if (parent && name in fallbacks && parent[name] !== fallbacks[name]) {
    parent[name] = fallbacks[name];
    return true;
  }
  const depth = ancestors.map((ancestor) => Array.isArray(ancestor)).lastIndexOf(true);
  const array = ancestors[depth];
  if (!Array.isArray(array)) return false;
  array.splice(Number(path[depth]), 1);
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
  while (!result.success) {
    if (!repairIssue(copy, result.issues[0], fallbacks)) return null;
    result = v.safeParse(schema, copy);
  }
  return { value: result.output, isPartial: true };
}
