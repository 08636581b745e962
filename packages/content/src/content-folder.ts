import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { load, YAMLException } from 'js-yaml';
import { isNode, LineCounter, parseDocument } from 'yaml';
import type * as z from 'zod';
import { syntaxCause, valueCause } from './causes';
import { ContentError, gather, type ContentProblem } from './problems';
import { projectPath } from './root';

type Path = readonly PropertyKey[];

export interface ContentFile<T> {
  /** Relative to the content folder. */
  file: string;
  /** The file's name without `.yaml`. */
  name: string;
  data: T;
}

/** Editors and archives leave companions beside a file, such as `._name.yaml` and `~$name.yaml`. */
export const isSeedFile = (file: string): boolean => /^[^.~].*\.yaml$/.test(basename(file));

/** The seed files. Whatever is wrong in one is thrown as a `ContentError` with file, line and cause. */
export class ContentFolder {
  readonly #lineFinders = new Map<string, (path: Path) => number>();

  constructor(readonly dir: string = projectPath('content')) {}

  read<T>(file: string, schema: z.ZodType<T>): T {
    const result = schema.safeParse(this.#parse(file), { error: valueCause });
    if (result.success) return result.data;
    throw new ContentError(
      result.error.issues.map((issue) => {
        const field = issue.path.findLast((key) => typeof key === 'string');
        const path = issue.code === 'unrecognized_keys' ? [...issue.path, ...issue.keys.slice(0, 1)] : issue.path;
        return this.problem(file, path, field ? `${field}: ${issue.message}` : issue.message);
      }),
    );
  }

  /** Every `.yaml` file of a folder, in the order of their names. */
  readAll<T>(folder: string, schema: z.ZodType<T>): ContentFile<T>[] {
    const files = readdirSync(this.#existing(folder)).filter(isSeedFile);
    return gather(
      files.sort().map((entry) => () => {
        const file = `${folder}/${entry}`;
        return { file, name: basename(entry, '.yaml'), data: this.read(file, schema) };
      }),
    );
  }

  /** A problem at the value that `path` leads to, for rules that span entries or files. */
  problem(file: string, path: Path, cause: string): ContentProblem {
    const lineOf = this.#lineFinders.get(file) ?? lineFinder(this.text(file));
    this.#lineFinders.set(file, lineOf);
    return { file: join(this.dir, file), line: lineOf(path), cause };
  }

  /** Pasted text brings no-break spaces, which YAML doesn't take for spaces. */
  text(file: string): string {
    const decoded = new TextDecoder().decode(readFileSync(this.#existing(file)));
    return decoded.normalize('NFC').replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ');
  }

  #failure(file: string, line: number, cause: string): ContentError {
    return new ContentError([{ file: join(this.dir, file), line, cause }]);
  }

  #existing(name: string): string {
    const path = join(this.dir, name);
    if (!existsSync(path)) throw this.#failure(name, 1, 'is missing');
    return path;
  }

  #parse(file: string): unknown {
    const text = this.text(file);
    const lines = text.split('\n');
    const undecoded = lines.findIndex((line) => line.includes('\uFFFD') || line.includes('\0'));
    if (undecoded >= 0)
      throw this.#failure(file, undecoded + 1, 'not UTF-8: save the file as UTF-8, not as ANSI or UTF-16');
    try {
      return load(text);
    } catch (error) {
      if (!(error instanceof YAMLException)) throw error;
      const at = error.mark?.line ?? 0;
      throw this.#failure(file, at + 1, syntaxCause(error.reason, lines, at));
    }
  }
}

/** `yaml` knows positions but is ten times slower than `js-yaml`, so it reads only files with a problem. */
function lineFinder(text: string): (path: Path) => number {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter });
  return (path) => {
    for (let depth = path.length; depth >= 0; depth--) {
      const node = document.getIn(path.slice(0, depth), true);
      if (isNode(node) && node.range) return lineCounter.linePos(node.range[0]).line;
    }
    return 1;
  };
}
