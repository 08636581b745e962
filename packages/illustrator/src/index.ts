export { drawDream } from './dream/draw-dream';
export { loadPictureContent, type PictureContent } from './scene/content';
export { planScene, type DreamBrief } from './scene/plan-scene';
export type { Scene } from './scene/scene';
