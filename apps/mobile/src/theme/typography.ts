import type { TextStyle } from 'react-native';

export const DISPLAY_FONT = 'Fraunces';

export const typography = {
  wordmark: { fontFamily: DISPLAY_FONT, fontSize: 36, lineHeight: 46 },
  numeral: { fontFamily: DISPLAY_FONT, fontSize: 16, lineHeight: 20 },
  smallNumeral: { fontFamily: DISPLAY_FONT, fontSize: 12, lineHeight: 16 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 19 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;
