import {useNavigation} from '@react-navigation/native';
import {useServerConfig} from '../../../entities/server-config';
import {useSyncEngine} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {ErrorState, ScreenContainer, ScreenHeader} from '../../../shared/ui';
import {ConnectedScreen} from './ConnectedScreen';
import {SignInScreen} from './SignInScreen';

export function ServerConnectionPage() {
  const navigation = useNavigation();
  const {data: config, isError, refetch} = useServerConfig(useSyncEngine().connection);

  if (config?.status === 'ok') return <ConnectedScreen config={config} />;
  // The key resets the form after a disconnect.
  if (config !== undefined) return <SignInScreen key={config?.baseUrl} config={config} />;
  return (
    <ScreenContainer
      header={<ScreenHeader title={strings.server.title} onBack={() => navigation.goBack()} />}
    >
      {isError && <ErrorState {...strings.server.loadFailed} onRetry={refetch} />}
    </ScreenContainer>
  );
}
