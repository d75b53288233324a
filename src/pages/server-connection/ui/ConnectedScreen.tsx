import {useNavigation} from '@react-navigation/native';
import {formatServerAddress, type ServerConfig} from '../../../entities/server-config';
import {SyncNowRow} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {OptionRow, ScreenHeader, ScrollScreen, SectionHeading} from '../../../shared/ui';
import {DefaultProjectRow} from './DefaultProjectRow';
import {DisconnectRow} from './DisconnectRow';
import {FailedReminderList} from './FailedReminderList';
import {StatusPanel} from './StatusPanel';

const text = strings.server;

export function ConnectedScreen({config}: {config: ServerConfig}) {
  const navigation = useNavigation();
  const {baseUrl, authKind, username, serverVersion} = config;
  return (
    <ScrollScreen header={<ScreenHeader title={text.title} onBack={() => navigation.goBack()} />}>
      <StatusPanel />
      <SyncNowRow />
      <FailedReminderList />

      <SectionHeading title={text.connection} />
      <OptionRow
        icon="server"
        title={formatServerAddress(baseUrl)}
        subtitle={text.serverDetails(serverVersion, baseUrl.startsWith('https:'))}
      />
      <OptionRow icon="key" title={username ?? text.token} subtitle={text.signedInWith[authKind]} />
      <DefaultProjectRow projectId={config.defaultProjectId} />
      <DisconnectRow />
    </ScrollScreen>
  );
}
