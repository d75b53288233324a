import {useReminderSyncDetails, useIsServerConnected} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {OptionRow} from '../../../shared/ui';

export function ProjectRow({reminderId}: {reminderId: string}) {
  const isConnected = useIsServerConnected();
  const projectTitle = useReminderSyncDetails(reminderId).data?.projectTitle;
  if (!isConnected || !projectTitle) return null;
  return <OptionRow icon="folder" title={projectTitle} subtitle={strings.sync.project} />;
}
