// Keeps the web app's own files, so that it opens with no network. It never touches a request to the API.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by scripts/service-worker.ts. A release changes it, which makes the browser install this anew. */
declare const APP_FILES: { url: string; revision: string | null }[];

const SLOW_NETWORK_SECONDS = 2;

/** A proxy answers for a server that is down. */
const failOnServerError: WorkboxPlugin = {
  fetchDidSucceed: async ({ response }) =>
    response.status < 500 ? response : Promise.reject(new Error('The server is down')),
};

// A page is asked of the server first, so a new release shows at once, and so do the server's own pages.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: SLOW_NETWORK_SECONDS,
      plugins: [failOnServerError, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
    }),
    { denylist: [/^\/api\//] },
  ),
);
precacheAndRoute(APP_FILES);

void self.skipWaiting();
clientsClaim();
