export { TestsScreen as default } from '@/features/tests/tests-screen';
