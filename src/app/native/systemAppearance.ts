import {Appearance, AppState, type ColorSchemeName} from 'react-native';
import type {SystemAppearance} from '../../shared/platform';

/** On Android, MainActivity updates the navigation bar when the scheme changes. */
export function createSystemAppearance(): SystemAppearance {
  let colorScheme: ColorSchemeName = 'unspecified';

  // iOS applies the scheme to the windows of connected scenes, and a background launch has none.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') Appearance.setColorScheme(colorScheme);
  });

  return {
    setColorScheme(scheme) {
      colorScheme = scheme === 'system' ? 'unspecified' : scheme;
      Appearance.setColorScheme(colorScheme);
    },
  };
}
