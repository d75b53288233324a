import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {SyncEngineContext} from '../../features/sync-tasks';
import {DisplayTimeContext, readDisplayTime, ServicesContext} from '../../shared/services';
import {MINUTE_MS} from '../../shared/time';
import type {AppSession} from '../runtime';
import {createQueryRefreshTask} from './queryClient';

/** Keeps the screens current: after each change, each minute, and on return to the foreground. */
export function SessionProvider({session, children}: {session: AppSession; children: ReactNode}) {
  const {services} = session;
  const {platform} = services;
  const queryClient = useQueryClient();
  const [queryRefresh] = useState(() =>
    createQueryRefreshTask(queryClient, () => session.reportScreensUpdated()),
  );
  const [displayTime, setDisplayTime] = useState(() => readDisplayTime(platform));

  const refreshScreens = useCallback(() => {
    setDisplayTime(readDisplayTime(platform));
    queryRefresh.request();
  }, [platform, queryRefresh]);

  useEffect(
    () => services.subscribeToChanges(() => queryRefresh.request()),
    [services, queryRefresh],
  );

  useEffect(() => {
    // The timer ends just after the minute starts, when a reminder due at that minute is overdue.
    const delayMs = MINUTE_MS - (platform.clock.getTimestamp() % MINUTE_MS) + 1;
    return platform.clock.startTimer(() => {
      const hasZoneChanged = services.getTimeContext().timeZone !== displayTime.timeZone;
      if (hasZoneChanged) services.publishChange('system');
      refreshScreens();
    }, delayMs);
  }, [services, platform, displayTime, refreshScreens]);

  useEffect(() => {
    if (AppState.currentState !== 'background') session.enterForeground();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') session.enterBackground();
      if (state !== 'active') return;
      session.enterForeground();
      refreshScreens();
    });
    return () => {
      subscription.remove();
      session.enterBackground();
    };
  }, [session, refreshScreens]);

  return (
    <ServicesContext value={services}>
      <SyncEngineContext value={session.syncEngine}>
        <DisplayTimeContext value={displayTime}>{children}</DisplayTimeContext>
      </SyncEngineContext>
    </ServicesContext>
  );
}
