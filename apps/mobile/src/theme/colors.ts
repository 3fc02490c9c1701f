export const colors = {
  wine: '#6A2842',
  wineRaised: '#7F465C',
  gold: '#DDBC7E',
  page: '#FBF7F3',
  card: '#FFFFFF',
  inset: '#F4ECE7',
  ink: '#33292D',
  softInk: '#6E6167',
  onWine: '#FFFFFF',
  danger: '#A3183C',
  saturday: '#1F5C99',
  rule: '#EAE2DE',
  faintRule: '#F6F0EC',
  outline: '#D9C6CD',
  outlineOnWine: '#B594A1',
  highlight: '#F7E7C1',
  mediaBackground: '#1B1417',
  scrim: 'rgba(27, 20, 23, 0.55)',
  shadow: 'rgba(51, 41, 45, 0.28)',
} as const;

export type Tone = { fill: string; text: string };

export const tones = {
  rose: { fill: '#F6E3EA', text: colors.wine },
  green: { fill: '#DFF2E5', text: '#1C6B37' },
  grey: { fill: '#EEEAE8', text: colors.softInk },
  amber: { fill: '#FDEBC8', text: '#7D4B00' },
  red: { fill: '#FBE4E8', text: colors.danger },
} satisfies Record<string, Tone>;
