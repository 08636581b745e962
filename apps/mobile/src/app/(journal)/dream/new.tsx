export { NewDreamScreen as default } from '@/features/dreams/new-dream-screen';
