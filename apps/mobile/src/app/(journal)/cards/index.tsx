export { CardsScreen as default } from '@/features/cards/spread-choice';
