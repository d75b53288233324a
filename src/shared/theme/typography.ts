import type {TextStyle} from 'react-native';

/** One file per weight: a numeric `fontWeight` can fall back to the system font on Android. */
const fontFamilies = {
  pixel: 'PressStart2P-Regular',
  regular: 'JetBrainsMono-Regular',
  medium: 'JetBrainsMono-Medium',
  semibold: 'JetBrainsMono-SemiBold',
};

function createTextStyle(font: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  return {fontFamily: fontFamilies[font], fontSize, lineHeight};
}

export const textStyles = {
  screenTitle: createTextStyle('pixel', 18, 28),
  figure: createTextStyle('pixel', 40, 48),
  detailTitle: createTextStyle('semibold', 22, 30),
  heading: createTextStyle('semibold', 17, 24),
  notes: createTextStyle('regular', 16, 24),
  button: createTextStyle('semibold', 15, 21),
  rowTitle: createTextStyle('medium', 15, 21),
  body: createTextStyle('regular', 15, 21),
  chip: createTextStyle('medium', 13, 18),
  secondary: createTextStyle('regular', 13, 18),
  metadata: createTextStyle('regular', 12, 16),
  sectionLabel: {
    ...createTextStyle('semibold', 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tag: createTextStyle('semibold', 11, 13),
  caption: createTextStyle('regular', 11, 13),
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof textStyles;
