import { ContentFolder, failOn } from '@ruya/content';
import * as z from 'zod';
import { entryProblems } from './entry-problems';
import { loadGrammar, type Grammar } from './grammar';
import { entrySchema, type DreamSymbol, type SymbolGroup } from './symbol';

const GROUPS_FILE = 'symbol-groups.yaml';

export interface Lexicon {
  symbols: DreamSymbol[];
  byId: Map<string, DreamSymbol>;
  groups: SymbolGroup[];
  grammar: Grammar;
}

/** Throws a `ContentError` that names the file, line and cause of each bad entry. */
export function loadLexicon(content = new ContentFolder()): Lexicon {
  const files = content.readAll('symbols', z.array(entrySchema));
  const groupNames = content.read(GROUPS_FILE, z.record(z.string(), z.string().min(1)));

  failOn([
    ...entryProblems(content, files),
    ...files
      .filter(({ name }) => !Object.hasOwn(groupNames, name))
      .map(({ file }) => content.problem(file, [], `this group has no name in ${GROUPS_FILE}`)),
  ]);

  const symbols = files.flatMap(({ name, data }) => data.map((entry) => ({ ...entry, group: name })));
  return {
    symbols,
    byId: new Map(symbols.map((symbol) => [symbol.id, symbol])),
    groups: Object.entries(groupNames)
      .map(([id, name]) => ({ id, name }))
      .filter(({ id }) => files.some(({ name }) => name === id)),
    grammar: loadGrammar(content),
  };
}
