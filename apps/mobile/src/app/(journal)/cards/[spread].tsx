export { SpreadScreen as default } from '@/features/cards/spread-screen';
