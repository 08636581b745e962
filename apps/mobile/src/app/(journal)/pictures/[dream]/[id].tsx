export { PictureScreen as default } from '@/features/pictures/picture-screen';
