import type { PlainDate } from './calendar';

export const SIGNS = [
  'aries',
  'taurus',
  'gemini',
  'cancer',
  'leo',
  'virgo',
  'libra',
  'scorpio',
  'sagittarius',
  'capricorn',
  'aquarius',
  'pisces',
] as const;

export type Sign = (typeof SIGNS)[number];

export const ELEMENTS = ['fire', 'earth', 'air', 'water'] as const;
export type Element = (typeof ELEMENTS)[number];

export const MODALITIES = ['cardinal', 'fixed', 'mutable'] as const;
export type Modality = (typeof MODALITIES)[number];

interface SignFacts {
  name: string;
  /** The first day of its tropical range, as `MM-DD`. */
  from: string;
  element: Element;
  modality: Modality;
}

export const ZODIAC: Record<Sign, SignFacts> = {
  aries: { name: 'Koç', from: '03-21', element: 'fire', modality: 'cardinal' },
  taurus: { name: 'Boğa', from: '04-20', element: 'earth', modality: 'fixed' },
  gemini: { name: 'İkizler', from: '05-21', element: 'air', modality: 'mutable' },
  cancer: { name: 'Yengeç', from: '06-21', element: 'water', modality: 'cardinal' },
  leo: { name: 'Aslan', from: '07-23', element: 'fire', modality: 'fixed' },
  virgo: { name: 'Başak', from: '08-23', element: 'earth', modality: 'mutable' },
  libra: { name: 'Terazi', from: '09-23', element: 'air', modality: 'cardinal' },
  scorpio: { name: 'Akrep', from: '10-23', element: 'water', modality: 'fixed' },
  sagittarius: { name: 'Yay', from: '11-22', element: 'fire', modality: 'mutable' },
  capricorn: { name: 'Oğlak', from: '12-22', element: 'earth', modality: 'cardinal' },
  aquarius: { name: 'Kova', from: '01-20', element: 'air', modality: 'fixed' },
  pisces: { name: 'Balık', from: '02-19', element: 'water', modality: 'mutable' },
};

const LATEST_FIRST = [...SIGNS].sort((a, b) => (ZODIAC[a].from < ZODIAC[b].from ? 1 : -1));

export function signOf(birthDate: PlainDate): Sign {
  const monthDay = birthDate.slice(5);
  return LATEST_FIRST.find((sign) => ZODIAC[sign].from <= monthDay) ?? 'capricorn';
}

/** "Ay bugün …" */
export const SIGN_LOCATIVES: Record<Sign, string> = {
  aries: 'Koç’ta',
  taurus: 'Boğa’da',
  gemini: 'İkizler’de',
  cancer: 'Yengeç’te',
  leo: 'Aslan’da',
  virgo: 'Başak’ta',
  libra: 'Terazi’de',
  scorpio: 'Akrep’te',
  sagittarius: 'Yay’da',
  capricorn: 'Oğlak’ta',
  aquarius: 'Kova’da',
  pisces: 'Balık’ta',
};
