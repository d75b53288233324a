import {createContext, useContext, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {deriveColors, type ThemeColors} from './colors';
import {darkPalettes, lightPalettes, type DarkPaletteId, type LightPaletteId} from './palettes';
import type {Palette} from './palettes';

type ThemeMode = 'system' | 'light' | 'dark';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
}

const themesByPalette = new Map<Palette, AppTheme>();

/** Returns the same object for the same `palette`, so that styles can be cached by theme. */
function getPaletteTheme(palette: Palette): AppTheme {
  const isDark = Object.values(darkPalettes).includes(palette);
  const theme = themesByPalette.get(palette) ?? {isDark, colors: deriveColors(palette)};
  themesByPalette.set(palette, theme);
  return theme;
}

const ThemeContext = createContext(getPaletteTheme(lightPalettes.paper));

/** Renders `children` in `palette`, whatever the theme setting is. */
export function PaletteProvider({palette, children}: {palette: Palette; children: ReactNode}) {
  return <ThemeContext value={getPaletteTheme(palette)}>{children}</ThemeContext>;
}

interface AppThemeProviderProps {
  mode: ThemeMode;
  lightPalette: LightPaletteId;
  darkPalette: DarkPaletteId;
  children: ReactNode;
}

export function AppThemeProvider({
  mode,
  lightPalette,
  darkPalette,
  children,
}: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <PaletteProvider palette={isDark ? darkPalettes[darkPalette] : lightPalettes[lightPalette]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteProvider>
  );
}

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}
