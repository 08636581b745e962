/** The daylight colours of things. Each style turns them into its own. */
export const INK = {
  white: '#fdf8f2',
  cream: '#f3e2c4',
  sand: '#e6b97e',
  yellow: '#f2c14e',
  orange: '#e9873f',
  coral: '#ef7d6b',
  red: '#cf3a4c',
  wine: '#8a2547',
  pink: '#f2a0b8',
  lilac: '#b79ae0',
  violet: '#7452b8',
  navy: '#2f3d7c',
  blue: '#4b86cf',
  ice: '#bfe0f2',
  teal: '#2b9c9e',
  green: '#4f9a68',
  lime: '#9cc16d',
  pine: '#23605a',
  tile: '#bd5b45',
  brown: '#96613f',
  bark: '#573a3a',
  stone: '#b4a6b0',
  slate: '#66688f',
  black: '#2a2140',
  skin: '#f0c2a2',
  hair: '#4a2632',
  lamp: '#ffd98a',
  starlight: '#fff4d6',
} as const;

export type InkName = keyof typeof INK;
export const INK_NAMES = Object.keys(INK) as InkName[];
