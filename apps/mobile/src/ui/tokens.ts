import type { TextStyle } from 'react-native';

export const colors = {
  night: '#0E0724',
  dusk: '#24124D',
  violet: '#4A2A94',
  /** Violet that stands out from the grounds, for charts. */
  indigo: '#5B36BF',
  well: '#130A2E',
  surface: '#1E1241',
  raised: '#2D1A5C',
  scrim: 'rgba(6, 2, 18, 0.74)',
  /** Hairlines and the edges of cards. */
  line: 'rgba(230, 194, 122, 0.22)',
  /** The edges of controls: 3:1 against every ground. */
  edge: '#7C69B3',
  gold: '#E6C27A',
  goldLight: '#F8E7B4',
  goldDeep: '#C2934A',
  goldWash: 'rgba(230, 194, 122, 0.14)',
  onGold: '#22103F',
  text: '#F6EEDF',
  muted: '#BFB2DE',
  faint: '#A091C9',
  danger: '#FFB0A6',
  dangerWash: 'rgba(255, 140, 128, 0.12)',
} as const;

/** The light behind each backdrop of a test's artwork. */
export const skies = {
  stars: '#5B34B8',
  clouds: '#7A4CB0',
  hills: '#7C2F86',
  sea: '#2F44A6',
  city: '#8A3568',
  garden: '#24607F',
} as const;

export const moodColors = {
  happy: '#F2C14E',
  peaceful: '#6FD0B4',
  anxious: '#B48CF2',
  sad: '#6FA3F0',
  tired: '#9AA0C8',
  angry: '#F2784B',
  in_love: '#F279A8',
  undecided: '#B5CC6A',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36 } as const;
export const radius = { sm: 8, md: 14, lg: 22, round: 999 } as const;

export const TOUCH = 44;
export const GUTTER = 20;
/** The width of the app on a wide screen. */
export const COLUMN = 520;

export const fonts = {
  heading: 'CormorantGaramond_600SemiBold',
  italic: 'CormorantGaramond_500Medium_Italic',
  body: 'Nunito_400Regular',
  bold: 'Nunito_700Bold',
} as const;

const serif: TextStyle = { fontFamily: fonts.heading, fontVariant: ['lining-nums'] };

export const typography = {
  display: { ...serif, fontSize: 44, lineHeight: 50 },
  title: { ...serif, fontSize: 33, lineHeight: 39 },
  heading: { ...serif, fontSize: 25, lineHeight: 30 },
  subheading: { ...serif, fontSize: 22, lineHeight: 27 },
  quote: { ...serif, fontFamily: fonts.italic, fontSize: 24, lineHeight: 31 },
  reading: { fontFamily: fonts.body, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17, letterSpacing: 1.8 },
} satisfies Record<string, TextStyle>;
