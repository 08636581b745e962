import { Interrupted } from '../text-model';
import { generate } from './diffusion-server';
import type { ImageModel, Studio } from './image-model';

export * from './image-model';
export { StudioProcess } from './studio-process';

/** `setting` is `IMAGE_MODEL`. */
export function createImageModel(setting: string, studio: Studio): ImageModel {
  if (setting === 'illustrator')
    return {
      maker: 'illustrator',
      paint: (commission) => studio.illustrate(commission),
      stop: () => studio.stop?.(),
    };
  const running = new Set<AbortController>();
  return {
    maker: 'diffusion',
    async paint(commission, unwanted) {
      const wait = new AbortController();
      running.add(wait);
      unwanted?.addEventListener('abort', () => wait.abort());
      try {
        return await studio.frame(await generate(setting, await studio.describe(commission), wait.signal));
      } finally {
        running.delete(wait);
      }
    },
    stop() {
      for (const wait of running) wait.abort(new Interrupted());
      studio.stop?.();
    },
  };
}
