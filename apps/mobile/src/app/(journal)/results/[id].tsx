export { ResultScreen as default } from '@/features/tests/result-screen';
