export { NoticeScreen as default } from '@/features/privacy/notice';
