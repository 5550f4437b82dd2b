import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, because Android ignores `fontWeight` on loaded fonts. */
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

function createTextStyle(fontSize: number, lineHeight: number, fontFamily: string) {
  return { fontSize, lineHeight, fontFamily, fontVariant: ['tabular-nums'] } satisfies TextStyle;
}

export const textStyles = {
  display: createTextStyle(32, 38, fontFamilies.bold),
  title: createTextStyle(22, 28, fontFamilies.bold),
  headline: createTextStyle(17, 22, fontFamilies.semiBold),
  body: createTextStyle(16, 22, fontFamilies.regular),
  detail: createTextStyle(14, 20, fontFamilies.regular),
  caption: createTextStyle(12, 16, fontFamilies.semiBold),
};

export type TextVariant = keyof typeof textStyles;
