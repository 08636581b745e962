export { CorrectionScreen as default } from '@/features/dreams/correction-screen';
