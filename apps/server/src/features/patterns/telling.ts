import type { DreamSymbol, Lexicon } from '@ruya/interpreter';

export type SymbolsById = ReadonlyMap<string, DreamSymbol>;

export const symbolsById = ({ symbols }: Lexicon): SymbolsById =>
  new Map(symbols.map((symbol) => [symbol.id, symbol]));

/** Whether its return says anything. A hand or a morning is in any dream, and feelings have a chart of their own. */
export const isTelling = ({ weight, group }: DreamSymbol): boolean => weight > 1 && group !== 'feelings';
