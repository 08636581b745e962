export { UnsentScreen as default } from '@/features/outbox/unsent-screen';
