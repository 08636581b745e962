import type { Field } from './engine';

// Character classes read alike in a JSON schema's pattern and in llama.cpp's grammars.
const OPENING = '[A-ZÇĞİÖŞÜÂ“0-9]';
const INSIDE = `[A-Za-zÇĞİÖŞÜÂçğıöşüâîû0-9 ,;:'’“”()–—-]`;
const CLOSING = '[.!?]';
const SENTENCE = [OPENING, `${INSIDE}+`, CLOSING, '[”]?'];

/** Whole sentences and nothing else: a limit on length would cut one short, and a limit on their number doesn't. */
function passage({ sentences, fewest = 1 }: { sentences: number; fewest?: number }, joiner: string): string {
  const more =
    sentences > 1 ? [`(${['[ ]', ...SENTENCE].join(joiner)}){${fewest - 1},${sentences - 1}}`] : [];
  return [...SENTENCE, ...more].join(joiner);
}

/** The shape of an answer, for a model server. */
export function jsonSchemaOf(fields: Field[]): object {
  return {
    type: 'object',
    properties: Object.fromEntries(
      fields.map((field) => [
        field.name,
        {
          type: 'string',
          ...('choices' in field ? { enum: field.choices } : { pattern: `^${passage(field, '')}$` }),
        },
      ]),
    ),
    required: fields.map(({ name }) => name),
    additionalProperties: false,
  };
}

/** How every answer begins. The embedded model is given this, and needn't spend time on writing it. */
export const openingOf = ([first]: Field[]): string => `{"${first?.name}":"`;

/** The rest of the same shape in GBNF, since node-llama-cpp's own translation of a schema knows no patterns. */
export function grammarOf(fields: Field[]): string {
  const members = fields.map((field, at) => {
    const key = at === 0 ? '' : `"," " "? "\\"${field.name}\\":" " "? "\\"" `;
    const value = 'choices' in field ? `("${field.choices.join('" | "')}")` : passage(field, ' ');
    return `${key}${value} "\\""`;
  });
  return `root ::= ${members.join(' ')} "}"`;
}
