export { ShareButton } from './share-button';
export { ShareStory } from './share-story';
export { StoryText } from './story-frame';
