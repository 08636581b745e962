export { SymbolScreen as default } from '@/features/symbols/symbol-screen';
