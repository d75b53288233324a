import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useAppTheme} from '../../shared/theme';
import type {AppRuntime} from '../runtime';
import {appStack} from './appStack';

const Navigation = createStaticNavigation(appStack);

export function NavigationRoot({
  requestStore,
}: {
  requestStore: AppRuntime['navigationRequestStore'];
}) {
  const {colors, isDark} = useAppTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const requestedReminderId = useStore(requestStore, request => request.reminderId);

  useEffect(() => {
    if (!isReady || requestedReminderId === null) return;
    requestStore.setState({reminderId: null});
    navigationRef.navigate('ReminderDetail', {reminderId: requestedReminderId});
  }, [isReady, navigationRef, requestStore, requestedReminderId]);

  // The stack draws these colors between screens. Its default would flash white in a dark theme.
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background, card: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}
    />
  );
}
