export { HistoryScreen as default } from '@/features/moods/history-screen';
