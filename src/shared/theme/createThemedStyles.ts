import {StyleSheet} from 'react-native';
import {useAppTheme, type AppTheme} from './AppThemeProvider';

/** Returns a hook that gives the current theme's style sheet. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<AppTheme, Styles>();
  return function useThemedStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
