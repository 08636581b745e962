export { DictionaryScreen as default } from '@/features/symbols/dictionary-screen';
