export type ColorScheme = 'light' | 'dark';

export const lightColors = {
  screenFill: '#F6F4EF',
  cardFill: '#FFFFFF',
  inputFill: '#ECE9E2',
  primaryText: '#18211F',
  secondaryText: '#525C59',
  accentColor: '#0A6359',
  onAccentText: '#FFFFFF',
  accentFill: '#DCEEEA',
  /** Reserved for the drawing: routes, strokes and the selected motif. */
  routeStroke: '#D4145F',
  destructiveColor: '#B3261E',
  onDestructiveText: '#FFFFFF',
  cautionText: '#7A4B00',
  cautionFill: '#FCEFD0',
  inputBorder: '#78827F',
  separatorStroke: '#DEDBD3',
  positionFill: '#1A63D8',
  /** The map's land colour, also the backdrop of route drawings without a map. */
  landFill: '#F1EEE6',
  /** `cardFill` at 85% opacity. */
  glassFill: '#FFFFFFD9',
  /** Outlines a surface over the map, where a shadow does not show in dark mode. */
  glassStroke: '#DEDBD3',
  /** `accentColor` at 30% opacity. */
  selectionFill: '#0A63594D',
  scrimFill: '#00000066',
  toastFill: '#18211F',
  toastText: '#F1F4F2',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  screenFill: '#0F1514',
  cardFill: '#1A2221',
  inputFill: '#26302E',
  primaryText: '#F1F4F2',
  secondaryText: '#B0BBB7',
  accentColor: '#62D9C4',
  onAccentText: '#06211D',
  accentFill: '#153B36',
  routeStroke: '#FF6B9E',
  destructiveColor: '#FF9A8A',
  onDestructiveText: '#2E0905',
  cautionText: '#F5CB72',
  cautionFill: '#392D12',
  inputBorder: '#7B8884',
  separatorStroke: '#313C3A',
  positionFill: '#74B0FF',
  landFill: '#141B1A',
  glassFill: '#1A2221D9',
  glassStroke: '#56635F',
  selectionFill: '#62D9C44D',
  scrimFill: '#00000099',
  toastFill: '#F1F4F2',
  toastText: '#18211F',
};
