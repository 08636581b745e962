export { SelectionScreen as default } from '@/features/patterns/selection-screen';
