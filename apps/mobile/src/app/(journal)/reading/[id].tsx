export { ReadingScreen as default } from '@/features/cards/reading-screen';
