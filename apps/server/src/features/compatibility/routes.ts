import { compatibilityParamsSchema, compatibilitySchema } from '@ruya/core';
import type { Routes } from '../../http/routes';
import type { CompatibilityRows } from './rows';

export function compatibilityRoutes(rows: CompatibilityRows): Routes {
  return (api) => {
    api.get(
      '/compatibility/:a/:b',
      { schema: { params: compatibilityParamsSchema, response: { 200: compatibilitySchema } } },
      ({ params }) => rows[params.a][params.b],
    );
  };
}
