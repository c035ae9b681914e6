import fc, { type Arbitrary } from 'fast-check';

const EDGE_CASE_VALUES = [
  '',
  ' ',
  '\0',
  '\uD83D',
  '１２',
  '🐬'.repeat(1001),
  0,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
];
const anyText = fc.string({ unit: 'binary' });
const anyInstant = fc.date({ noInvalidDate: true, min: new Date(-1e9), max: new Date(8e12) });

/** Arbitrary JSON that ignores the schema. */
export const anyValue = fc.oneof(
  fc.constantFrom(...EDGE_CASE_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
);

function buildStringArbitrary({ format, pattern }: any): Arbitrary<string> {
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return anyInstant.map((date) => date.toISOString());
  if (format === 'date') return anyInstant.map((date) => date.toISOString().slice(0, 10));
  return pattern ? fc.stringMatching(new RegExp(pattern)) : anyText;
}

/** Generates values that conform to `schema`. Supports only the keywords that the API uses. */
export function buildArbitrary(schema: any): Arbitrary<unknown> {
  const { type, minimum: min, maximum: max, properties } = schema;
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(buildArbitrary));
  if (Array.isArray(type))
    return fc.oneof(...type.map((type) => buildArbitrary({ ...schema, type })));
  switch (type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.keys(properties).map((key) => [key, buildArbitrary(properties[key])]),
        ),
        { requiredKeys: schema.required ?? [] },
      );
    case 'array':
      return fc.array(buildArbitrary(schema.items), { maxLength: schema.maxItems });
    case 'string':
      return buildStringArbitrary(schema);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`Unsupported JSON Schema: ${JSON.stringify(schema)}`);
  }
}
