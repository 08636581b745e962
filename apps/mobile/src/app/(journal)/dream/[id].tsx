export { DreamScreen as default } from '@/features/dreams/dream-screen';
