import { failOn, gather, type ContentFolder } from '@ruya/content';
import { SIGNS, SPREADS } from '@ruya/core';
import { proseSchema, slotsOf } from '@ruya/interpreter';
import * as z from 'zod';

const SUITS = ['major', 'wands', 'cups', 'swords', 'pentacles'] as const;
const DECK_FOLDER = 'cards/deck';
const SPREADS_FILE = 'cards/spreads.yaml';

const cardSchema = z.strictObject({
  id: z.int().min(0).max(999_999_999),
  name: proseSchema,
  keywords: z.array(proseSchema).min(1),
  essence: proseSchema,
  heavy: z.boolean().default(false),
  upright: proseSchema,
  love: proseSchema,
  energy: proseSchema,
  question: proseSchema,
});

const suitFileSchema = z.strictObject({ suit: z.enum(SUITS), cards: z.array(cardSchema) });

const lineWith = (...slots: string[]): z.ZodString =>
  proseSchema.refine(
    (line) => slotsOf(line).every((slot) => slots.includes(slot)),
    `has an unknown <slot>; known here: ${slots.join(', ') || 'none'}`,
  );
const linesWith = (...slots: string[]): z.ZodArray<z.ZodString> => z.array(lineWith(...slots)).min(1);

const spreadsSchema = z.record(
  z.enum(SPREADS),
  z.strictObject({
    meaning: z.enum(['upright', 'love', 'energy']),
    positions: z
      .array(
        z.strictObject({
          name: z.string().min(1),
          note: proseSchema.optional(),
          lines: linesWith('card', 'essence'),
        }),
      )
      .min(1),
  }),
);

const tiesSchema = z.strictObject({
  arcs: z.record(z.enum(['easing', 'deepening', 'steep', 'open']), linesWith('first', 'last')),
  suits: z.record(z.enum([...SUITS, 'mixed']), linesWith()),
});

const signsSchema = z.record(z.enum(SIGNS), z.record(z.enum(SUITS), lineWith('card')));

export type Card = z.infer<typeof cardSchema> & { suit: (typeof SUITS)[number] };

export interface CardContent {
  /** In the order of their ids, so that moving a card between files changes nobody's daily card. */
  deck: Card[];
  spreads: z.infer<typeof spreadsSchema>;
  ties: z.infer<typeof tiesSchema>;
  signs: z.infer<typeof signsSchema>;
}

function loadDeck(content: ContentFolder): Card[] {
  const entries = content
    .readAll(DECK_FOLDER, suitFileSchema)
    .flatMap(({ file, data: { suit, cards } }) =>
      cards.map((card, index) => ({ file, index, card: { ...card, suit } })),
    );
  failOn(
    entries.flatMap(({ file, index, card }) => {
      const owner = entries.find((entry) => entry.card.id === card.id)?.card;
      const cause = `duplicate id ${card.id}: "${owner?.name}" has it too`;
      return owner === card ? [] : [content.problem(file, ['cards', index, 'id'], cause)];
    }),
  );
  return entries.map(({ card }) => card).sort((a, b) => a.id - b.id);
}

export function loadCardContent(content: ContentFolder): CardContent {
  const [deck, spreads, ties, signs] = gather<unknown>([
    () => loadDeck(content),
    () => content.read(SPREADS_FILE, spreadsSchema),
    () => content.read('cards/ties.yaml', tiesSchema),
    () => content.read('cards/signs.yaml', signsSchema),
  ]);
  const loaded = { deck, spreads, ties, signs } as CardContent;
  failOn(
    SPREADS.filter((spread) => loaded.spreads[spread].positions.length > loaded.deck.length).map((spread) =>
      content.problem(SPREADS_FILE, [spread, 'positions'], 'more positions than the deck has cards'),
    ),
  );
  return loaded;
}
