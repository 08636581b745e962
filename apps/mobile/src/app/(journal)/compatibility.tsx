export { CompatibilityScreen as default } from '@/features/compatibility/compatibility-screen';
