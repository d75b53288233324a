import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useSyncNow} from '../../../features/sync-tasks';
import {useAppTheme} from '../../../shared/theme';

/** On Android, a ScrollView passes its style and its content to its refresh control. */
export function SyncRefreshControl(props: Pick<RefreshControlProps, 'style' | 'children'>) {
  const {colors} = useAppTheme();
  const {isSyncing, syncNow} = useSyncNow();
  return (
    <RefreshControl
      {...props}
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={colors.foreground}
      colors={[colors.background]}
      progressBackgroundColor={colors.foreground}
    />
  );
}
