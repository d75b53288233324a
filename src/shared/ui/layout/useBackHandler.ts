import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Sends Android's Back to `onBack` while `isEnabled` is true and the screen is focused. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsScreenFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
