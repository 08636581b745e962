/** The feelings that the composer tells apart in a dream. */
export const FEELING_NAMES = {
  fear: 'Korku',
  anxiety: 'Telaş',
  helplessness: 'Çaresizlik',
  sadness: 'Hüzün',
  anger: 'Öfke',
  shame: 'Utanç',
  guilt: 'Suçluluk',
  jealousy: 'Kıskançlık',
  loneliness: 'Yalnızlık',
  disgust: 'Tiksinti',
  surprise: 'Şaşkınlık',
  longing: 'Özlem',
  joy: 'Sevinç',
  calm: 'Huzur',
  affection: 'Sevgi',
} as const;
export type Feeling = keyof typeof FEELING_NAMES;

/** The air of a whole dream. */
export const DREAM_TONES = ['bright', 'neutral', 'dark'] as const;
export type DreamTone = (typeof DREAM_TONES)[number];

export const DREAM_TONE_NAMES: Record<DreamTone, string> = { bright: 'Ferah', neutral: 'Nötr', dark: 'Ağır' };
