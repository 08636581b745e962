export { TestScreen as default } from '@/features/tests/test-screen';
