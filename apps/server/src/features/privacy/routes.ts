import { controllerSchema } from '@ruya/core';
import { PUBLIC, type Routes } from '../../http/routes';
import type { Log } from '../../log';
import { isLoopbackOnly, type Settings } from '../../settings';

export function privacyRoutes(settings: Settings, log: Log): Routes {
  const controller = {
    name: settings.CONTROLLER_NAME ?? null,
    address: settings.CONTROLLER_ADDRESS ?? null,
    email: settings.CONTROLLER_EMAIL ?? null,
    hosting: settings.CONTROLLER_HOSTING ?? null,
  };
  if (!isLoopbackOnly(settings) && !(controller.name && controller.email))
    log.warn('The privacy notice names nobody to write to: set CONTROLLER_NAME and CONTROLLER_EMAIL');
  return (api) => {
    api.get(
      '/privacy',
      { config: PUBLIC, schema: { response: { 200: controllerSchema } } },
      () => controller,
    );
  };
}
