import { Platform, type TextStyle } from 'react-native';

// A phone falls back by itself for letters outside the subset; a browser must be told.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, System` : name);

export const fonts = {
  regular: family('TextRegular'),
  semibold: family('TextSemiBold'),
  bold: family('TextBold'),
};

export const textStyles = {
  score: { fontFamily: fonts.bold, fontSize: 48, lineHeight: 54, letterSpacing: -1 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
