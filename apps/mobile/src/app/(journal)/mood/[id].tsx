export { EntryScreen as default } from '@/features/moods/entry-screen';
