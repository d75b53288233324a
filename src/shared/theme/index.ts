export {AppThemeProvider, PaletteProvider, useAppTheme} from './AppThemeProvider';
export {deriveColors, type ThemeColors} from './colors';
export {createThemedStyles} from './createThemedStyles';
export {durationsMs, sizes, spacing} from './metrics';
export {darkPalettes, lightPalettes} from './palettes';
export type {DarkPaletteId, LightPaletteId, Palette} from './palettes';
export {textStyles, type TextStyleName} from './typography';
export {useIsTextLarge} from './useIsTextLarge';
