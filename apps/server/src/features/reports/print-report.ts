import type { ReportRow } from './tables';

/** What a terminal would obey or hide: escapes, other controls, and marks that reorder or break a line. */
const UNPRINTABLE = /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu;

const inert = (line: string): string =>
  line.replace(UNPRINTABLE, (mark) => `\\u{${mark.codePointAt(0)?.toString(16)}}`);

/** Every line gets a margin, so that no text can pass for another report's heading. */
const quoted = (margin: string, text: string): string[] =>
  text ? text.split('\n').map((line) => `  ${margin} ${line}`) : [];

export function printReport({ id, createdAt, kind, label, reason, content, comment }: ReportRow): string {
  const heading = [createdAt.toISOString(), id, reason, `${kind} ${label}`.trim()].join('  ');
  return [heading, ...quoted('|', content), ...quoted('>', comment)].map(inert).join('\n');
}
