import {useCallback, useLayoutEffect, type ReactNode} from 'react';
import type {Settings} from '../../entities/settings';
import type {AppPlatform, HapticEffect} from '../../shared/platform';
import {AppThemeProvider} from '../../shared/theme';
import {HapticsProvider, KeyboardMonitorContext, MessageProvider} from '../../shared/ui';

interface AppearanceProviderProps {
  platform: AppPlatform;
  settings: Settings;
  children: ReactNode;
}

/** Provides what the UI kit needs: the theme, haptics, the keyboard and the message bar. */
export function AppearanceProvider({platform, settings, children}: AppearanceProviderProps) {
  const {theme, lightPalette, darkPalette, hapticsEnabled} = settings;
  const triggerHaptic = useCallback(
    (effect: HapticEffect) => {
      if (hapticsEnabled) platform.haptics.trigger(effect);
    },
    [platform, hapticsEnabled],
  );
  useLayoutEffect(() => platform.systemAppearance.setColorScheme(theme), [platform, theme]);

  return (
    <AppThemeProvider mode={theme} lightPalette={lightPalette} darkPalette={darkPalette}>
      <HapticsProvider trigger={triggerHaptic}>
        <KeyboardMonitorContext value={platform.keyboardMonitor}>
          <MessageProvider clock={platform.clock}>{children}</MessageProvider>
        </KeyboardMonitorContext>
      </HapticsProvider>
    </AppThemeProvider>
  );
}
