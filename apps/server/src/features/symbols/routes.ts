import { symbolIndexSchema, symbolPageSchema } from '@ruya/core';
import type { Lexicon } from '@ruya/interpreter';
import * as z from 'zod';
import { notFound } from '../../http/api-error';
import { PUBLIC, type Routes } from '../../http/routes';

const AN_HOUR = 'public, max-age=3600';

/** Rüya Sözlüğü. */
export function symbolRoutes({ symbols, groups, byId }: Lexicon): Routes {
  const { compare } = new Intl.Collator('tr');
  const index = Object.freeze({ groups, items: symbols.toSorted((a, b) => compare(a.name, b.name)) });

  return (api) => {
    api.get(
      '/symbols',
      { config: PUBLIC, schema: { response: { 200: symbolIndexSchema } } },
      (_request, reply) => {
        reply.header('cache-control', AN_HOUR);
        return index;
      },
    );

    // Not cached: which symbols she has looked up would stay in a shared browser after she signs out.
    api.get(
      '/symbols/:id',
      {
        config: PUBLIC,
        schema: { params: z.object({ id: z.string() }), response: { 200: symbolPageSchema } },
      },
      ({ params }) => {
        const symbol = byId.get(params.id);
        if (!symbol) throw notFound('Sözlükte böyle bir sembol yok.');
        return { ...symbol, readings: symbol.scenes.map(({ reading }) => reading) };
      },
    );
  };
}
