export { ResultsScreen as default } from '@/features/tests/results-screen';
