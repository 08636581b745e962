import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LineCounter, parseDocument, type Scalar, visit } from 'yaml';
import { type ContentFolder, isSeedFile } from './content-folder';
import { failOn, type ContentProblem } from './problems';

const NEARLY_YAML = /\.ya?ml(\.txt)?$/i;
const IN_CURLY_QUOTES = /^(“[^”]*”|‘.*’)$/s;
/** Spares most files the slow parser. */
const WORTH_A_LOOK = /(^[\s-]*|[:,[{] *)[“‘]|\S +#\S/m;

function slipIn({ type, value, comment }: Scalar): string | undefined {
  if (type !== 'PLAIN' || typeof value !== 'string') return undefined;
  if (IN_CURLY_QUOTES.test(value))
    return `curly quotes would show as part of the text: remove them, or keep them by writing '“…”'`;
  if (comment && /^\S/.test(comment))
    return `"#${comment}" is read as a comment: put the text in 'straight quotes', or a space after the #`;
  return undefined;
}

function slipsOf(content: ContentFolder, file: string): ContentProblem[] {
  const text = content.text(file);
  if (!WORTH_A_LOOK.test(text)) return [];
  const lineCounter = new LineCounter();
  const problems: ContentProblem[] = [];
  visit(parseDocument(text, { lineCounter }), {
    Scalar(_, scalar) {
      const cause = slipIn(scalar);
      const { line } = lineCounter.linePos(scalar.range?.[0] ?? 0);
      if (cause) problems.push({ file: join(content.dir, file), line, cause });
    },
  });
  return problems;
}

/** Finds what loads without an error, though hardly as it was meant: a misnamed file, or text that YAML changes. */
export function checkTyping(content: ContentFolder): void {
  const files = readdirSync(content.dir, { recursive: true, encoding: 'utf8' }).sort();
  failOn(
    files.flatMap((file) => {
      if (isSeedFile(file)) return slipsOf(content, file);
      if (file.endsWith('.yaml') || !NEARLY_YAML.test(file)) return [];
      return [{ file: join(content.dir, file), line: 1, cause: 'is not read: its name must end in .yaml' }];
    }),
  );
}
