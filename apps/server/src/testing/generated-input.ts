import fc from 'fast-check';

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
}

/** What to put where a schema asks for an id, and for free text. */
export interface Fillings {
  id: fc.Arbitrary<string>;
  text: fc.Arbitrary<string>;
}

const ABSENT = fc.constant(undefined);

const hostile = fc.oneof(
  fc.constantFrom<unknown>(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud83c',
      '%',
      '\\',
      "'; --",
      '__proto__',
      'constructor',
      '../..',
      '{a,b}',
      'İ'.repeat(3000),
    ],
    ...[
      '0000-01-01',
      '9999-12-31',
      '2026-02-30',
      '0000-00',
      '2999-12',
      '1900-01',
      '2026-01-05_x_y',
      'NaN',
      '1e9',
    ],
    ...[-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, null, true, [], [[]], [null], {}, { toString: 1 }, undefined],
  ),
  fc.string({ unit: 'binary', maxLength: 40 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function validString({ format, pattern }: JsonSchema, fillings: Fillings): fc.Arbitrary<string> {
  if (format === 'uuid') return fillings.id;
  if (format === 'date') return fc.constantFrom('2026-01-05', '1900-01-01', '2024-02-29');
  if (!pattern) return fillings.text;
  return pattern.includes('@')
    ? fc.uuid().map((name) => `${name}@example.test`)
    : fc.stringMatching(new RegExp(pattern));
}

export function validInput(schema: JsonSchema, fillings: Fillings): fc.Arbitrary<unknown> {
  const { type, properties = {}, required = [], minimum = 0, maximum = 100 } = schema;
  const inner = (part: JsonSchema): fc.Arbitrary<unknown> => validInput(part, fillings);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(inner));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const kind = [type].flat()[0];
  if (kind === 'object') {
    // Most optional fields are left out, so that one that is refused seldom hides the others.
    const fields = Object.entries(properties).map(([name, field]) => [
      name,
      required.includes(name) ? inner(field) : fc.oneof(inner(field), ABSENT, ABSENT),
    ]);
    return fc.record(Object.fromEntries(fields));
  }
  if (kind === 'array') return fc.array(inner(schema.items ?? {}));
  if (kind === 'integer' || kind === 'number') return fc.integer({ min: minimum, max: maximum });
  if (kind === 'boolean') return fc.boolean();
  return kind === 'string' ? validString(schema, fillings) : fc.constant(null);
}

/** The value with one of its parts, at any depth, replaced by something that doesn't belong there. */
export function spoilt(value: unknown): fc.Arbitrary<unknown> {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];
  if (parts.length === 0) return hostile;
  return fc
    .constantFrom(...parts)
    .chain(([key, part]) =>
      fc
        .oneof({ weight: 1, arbitrary: hostile }, { weight: 5, arbitrary: spoilt(part) })
        .map((bad) => Object.assign(structuredClone(value as object), { [key]: bad })),
    );
}
