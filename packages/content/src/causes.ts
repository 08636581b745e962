import type * as z from 'zod';

const KINDS: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a set of fields',
  record: 'a set of fields',
};

/** Says a value of the wrong kind in a maintainer's words. Other faults keep zod's message. */
export function valueCause(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'invalid_type' && issue.code !== 'invalid_value') return undefined;
  const { input } = issue;
  if (input === undefined) return 'is missing';
  if (input === null) return 'is empty';
  const found = typeof input === 'object' ? '' : `, not ${JSON.stringify(input)}`;
  if (issue.code === 'invalid_value') return `must be one of ${issue.values.join(', ')}${found}`;
  const cause = `must be ${KINDS[issue.expected] ?? issue.expected}${found}`;
  if (issue.expected === 'string') return `${cause}; put text that is a number or has ": " in 'straight quotes'`;
  return typeof input === 'string' && /^\d+$/.test(input) ? `${cause}; remove the quotes` : cause;
}

/** The parser's reasons rarely name the slip, but its line usually shows it. The first that fits is told. */
const SLIPS: [line: RegExp, advice: string][] = [
  [/^ *\t/, 'indent with spaces, not tabs'],
  [/^\s*```/, 'remove the ``` lines'],
  [/^[\s-]*(\w+: )?[“‘].*: /, `curly quotes don't quote in YAML: use 'straight quotes'`],
  [/^[\s-]*(\w+: )?'.*\w'\w/, `an apostrophe inside 'quotes' is written twice, or as ’`],
  [/^[\s-]*\w+: [^'"{[].*:( |$)/, `put text that has ": " in 'straight quotes'`],
  [/^[\s-]*(\w+: )?".*"\s*[^\s,\]}]/, `put text that begins with " in 'single quotes'`],
  [/^[\s-]*\w+:\S/, 'put a space after the colon'],
];

/** A parser often stops a line after the slip, so the line before is looked at too. */
export function syntaxCause(reason: string, lines: string[], at: number): string {
  const slip = [lines[at], lines[at - 1]]
    .map((line = '') => SLIPS.find(([pattern]) => pattern.test(line)))
    .find((found) => found !== undefined);
  return slip ? `${reason}; ${slip[1]}` : reason;
}
