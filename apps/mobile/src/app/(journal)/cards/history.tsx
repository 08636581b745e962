export { HistoryScreen as default } from '@/features/cards/history-screen';
