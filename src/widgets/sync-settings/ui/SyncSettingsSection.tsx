import {useNavigation} from '@react-navigation/native';
import {formatServerAddress, useServerConfig} from '../../../entities/server-config';
import {
  formatLastSync,
  summarizeSyncStatus,
  SyncNowRow,
  useSyncEngine,
  useSyncStatus,
} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {OptionRow, SectionHeading} from '../../../shared/ui';

export function SyncSettingsSection() {
  const navigation = useNavigation();
  const {now} = useDisplayTime();
  const status = useSyncStatus();
  const {data: config} = useServerConfig(useSyncEngine().connection);

  function getRowDetails() {
    if (!status.isConnected) return {value: strings.sync.notConnected};
    if (!config) return {};
    const {state, label} = summarizeSyncStatus(status);
    const lastSync = formatLastSync(status.lastSyncAt, now);
    const statusText =
      state === 'synced'
        ? strings.sync.syncedAt(lastSync)
        : `${label} · ${strings.sync.lastSync(lastSync)}`;
    return {
      subtitle: `${formatServerAddress(config.baseUrl)}\n${statusText}`,
      isDanger: state === 'problem',
    };
  }

  return (
    <>
      <SectionHeading title={strings.sync.section} />
      <OptionRow
        icon="server"
        title={strings.server.title}
        {...getRowDetails()}
        hasChevron
        onPress={() => navigation.navigate('ServerConnection')}
      />
      {status.isConnected && !status.needsSignIn && <SyncNowRow />}
    </>
  );
}
