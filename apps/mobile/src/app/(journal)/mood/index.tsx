export { MoodScreen as default } from '@/features/moods/mood-screen';
