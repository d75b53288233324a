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
  const summary = status.isConnected ? summarizeSyncStatus(status) : null;
  const subtitle = config
    ? `${formatServerAddress(config.baseUrl)} · ${formatLastSync(config.lastSyncAt, now)}`
    : undefined;
  return (
    <>
      <SectionHeading title={strings.sync.section} />
      <OptionRow
        icon="server"
        title={strings.server.title}
        subtitle={subtitle}
        value={summary?.label ?? strings.sync.notConnected}
        isDanger={summary?.state === 'problem'}
        hasChevron
        onPress={() => navigation.navigate('ServerConnection')}
      />
      {status.isConnected && !status.needsSignIn && <SyncNowRow />}
    </>
  );
}
