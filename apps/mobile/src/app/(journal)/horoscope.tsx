export { HoroscopeScreen as default } from '@/features/horoscope/horoscope-screen';
