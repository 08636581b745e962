// The process that draws. See `StudioProcess`.
import { ContentFolder } from '@ruya/content';
import { serveParent } from '../fork-entry';
import { PictureFailure } from '../services/image-model/image-model';
import { openStudio } from '../services/image-model/studio';
import type { StudioReply, StudioRequest } from '../services/image-model/studio-process';

serveParent();
const studio = openStudio(new ContentFolder(process.argv[2]));

process.on('message', async ({ call, input }: StudioRequest) => {
  const reply: StudioReply = await studio[call](input as never).then(
    (value) => ({ value }),
    (error: unknown) => ({ failure: error instanceof PictureFailure ? error.code : `${call}_failed` }),
  );
  process.send?.(reply, () => undefined);
});
