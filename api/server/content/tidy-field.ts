type Tidy = (value: unknown) => unknown;

function onText(change: (text: string) => unknown): Tidy {
  const tidy: Tidy = (value) =>
    typeof value === 'string' ? change(value.normalize('NFKC').trim()) : value;
  return (value) => (Array.isArray(value) ? value.map(tidy) : tidy(value));
}

const TIDYING: [fields: string[], Tidy][] = [
  [
    ['appliesTo', 'gears', 'group', 'groups', 'kind', 'presence', 'region', 'settings', 'status'],
    onText((text) => text.toLowerCase()),
  ],
  [['conservationStatus'], onText((text) => text.toUpperCase())],
  [
    ['lengthMaxM', 'lengthMinM', 'order', 'taxonId'],
    onText((text) => (/^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text)),
  ],
];

/** A reviver for content files: it reads keywords in any case or width, and numbers in quotes. */
export function tidyField(field: string, value: unknown): unknown {
  return TIDYING.find(([fields]) => fields.includes(field))?.[1](value) ?? value;
}
