export { drawDream } from './dream/draw-dream';
export { fitToStory } from './dream/jpeg';
export { loadPictureContent, type PictureContent } from './scene/content';
export { planScene, type DreamBrief } from './scene/plan-scene';
export type { Scene } from './scene/scene';
