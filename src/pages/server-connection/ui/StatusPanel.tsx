import {StyleSheet, View} from 'react-native';
import {formatLastSync, summarizeSyncStatus, useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {AppIcon, AppText, BlockProgressBar, HardShadowBox} from '../../../shared/ui';
import {MassDeletionBanner} from '../../../widgets/sync-status';

const text = strings.sync;

const STATE_ICONS = {
  synced: 'tabHistory',
  syncing: 'sync',
  waiting: 'hourglass',
  problem: 'cloudError',
} as const;

export function StatusPanel() {
  const {now} = useDisplayTime();
  const status = useSyncStatus();
  const {progress, lastSyncAt} = status;
  if (status.missingCount > 0) return <MassDeletionBanner style={styles.panel} />;

  const {state, label, message} = summarizeSyncStatus(status);
  const isDanger = state === 'problem';
  const color = isDanger ? 'danger' : 'foreground';
  return (
    <HardShadowBox isDanger={isDanger} style={styles.panel} contentStyle={styles.content}>
      <View style={styles.heading}>
        <AppIcon name={STATE_ICONS[state]} size={28} color={color} />
        <AppText
          accessibilityLiveRegion="polite"
          variant="heading"
          color={color}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {progress && (
        <BlockProgressBar
          label={text.firstSync.title}
          progress={Math.min(1, progress.completedCount / Math.max(1, progress.totalCount))}
        />
      )}
      <AppText variant="secondary">{message}</AppText>
      <AppText variant="metadata" color="textSecondary">
        {state === 'syncing' ? text.firstSync.hint : text.lastSync(formatLastSync(lastSyncAt, now))}
      </AppText>
    </HardShadowBox>
  );
}

const styles = StyleSheet.create({
  panel: {marginVertical: spacing.sm},
  content: {gap: spacing.sm, padding: spacing.lg},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
