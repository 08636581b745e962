export { ArchiveScreen as default } from '@/features/dreams/archive-screen';
