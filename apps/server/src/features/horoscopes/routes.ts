import { horoscopeParamsSchema, horoscopeSchema } from '@ruya/core';
import type { Routes } from '../../http/routes';
import type { Horoscopes } from './horoscopes';

export function horoscopeRoutes(horoscopes: Horoscopes): Routes {
  return (api) => {
    api.get(
      '/horoscopes/:sign/:period',
      { schema: { params: horoscopeParamsSchema, response: { 200: horoscopeSchema } } },
      ({ params }) => horoscopes.current(params.sign, params.period),
    );
  };
}
