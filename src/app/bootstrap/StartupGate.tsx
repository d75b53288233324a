import {useQuery} from '@tanstack/react-query';
import {DEFAULT_SETTINGS, getSettingsQuery} from '../../entities/settings';
import {NewerDatabaseError} from '../../shared/db';
import {strings} from '../../shared/locale';
import {ScreenContainer} from '../../shared/ui';
import {FatalErrorScreen} from '../errors/FatalErrorScreen';
import {RenderErrorBoundary} from '../errors/RenderErrorBoundary';
import {NavigationRoot} from '../navigation/NavigationRoot';
import {AppearanceProvider} from './AppearanceProvider';
import {SessionProvider} from './SessionProvider';
import type {AppRuntime} from '../runtime';

/** Draws nothing until the theme is known, then the screens or the reason they cannot open. */
export function StartupGate({runtime}: {runtime: AppRuntime}) {
  const settingsQuery = useQuery(getSettingsQuery(runtime.platform.keyValueStore));
  const sessionQuery = useQuery({
    queryKey: ['session'],
    queryFn: () => runtime.getSession(),
    staleTime: 'static',
  });
  if (!settingsQuery.isFetched) return null;

  function renderContent() {
    if (sessionQuery.data && settingsQuery.data) {
      return (
        <SessionProvider session={sessionQuery.data}>
          <NavigationRoot requestStore={runtime.navigationRequestStore} />
        </SessionProvider>
      );
    }
    const error = sessionQuery.error ?? settingsQuery.error;
    if (error === null) return <ScreenContainer>{null}</ScreenContainer>;
    return (
      <FatalErrorScreen
        {...(error instanceof NewerDatabaseError ? strings.app.newerData : strings.app.startFailed)}
        onRetry={() => void Promise.all([settingsQuery.refetch(), sessionQuery.refetch()])}
      />
    );
  }

  return (
    <AppearanceProvider
      platform={runtime.platform}
      settings={settingsQuery.data ?? DEFAULT_SETTINGS}
    >
      <RenderErrorBoundary>{renderContent()}</RenderErrorBoundary>
    </AppearanceProvider>
  );
}
