import * as z from 'zod';
import { ApiError } from './api-error';
import { PUBLIC, type Api } from './routes';

const OK = { status: 'ok' } as const;
const OPTIONS = { config: PUBLIC, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } };

/** `/health` says that the process lives, and `/ready` that it can be given work. */
export function healthRoutes(api: Api, isReady: () => Promise<boolean>): void {
  api.get('/health', OPTIONS, () => OK);
  api.get('/ready', OPTIONS, async () => {
    if (await isReady()) return OK;
    throw new ApiError(503, 'not_ready', 'Sunucu şu an istek alamıyor.');
  });
}
