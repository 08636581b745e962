import type { DreamPage } from '@ruya/core';
import type { Interpreter } from '@ruya/interpreter';
import type { Routes } from '../../http/routes';
import type { Secret } from '../../secret';
import type { ImageModel } from '../../services/image-model';
import type { MediaStore } from '../../services/media-store';
import type { WaitingRoom } from '../waiting/waiting-room';
import { awaitedImages } from './awaited-images';
import { withCovers } from './covers';
import { Easel } from './easel';
import { createErasure, type Erase } from './erasure';
import { Links } from './links';
import { pictureRoutes } from './routes';

interface Deps {
  room: WaitingRoom;
  secret: Secret;
  interpreter: Interpreter;
  model: ImageModel;
  media: MediaStore;
}

export interface Pictures {
  routes: Routes;
  erase: Erase;
  withCovers(page: DreamPage): Promise<DreamPage>;
}

export function createPictures(own: Deps): Pictures {
  const deps = { ...own.room.deps, ...own };
  const awaited = awaitedImages(deps);
  const links = new Links(deps);
  return {
    routes: pictureRoutes({ ...deps, awaited, links, easel: new Easel({ ...deps, awaited }) }),
    erase: createErasure(deps),
    withCovers: (page) => withCovers(deps.db, links, page),
  };
}
