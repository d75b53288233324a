import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {summarizeSyncStatus, useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {sizes, spacing} from '../../../shared/theme';
import {AppIcon, AppText, BusyIndicator, SpringPressable} from '../../../shared/ui';

const STATE_ICONS = {synced: 'cloud', waiting: 'cloudUpload', problem: 'alert'} as const;

/** The status for a page header. It opens the Server page. */
export function SyncIndicator() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  if (!status.isConnected) return null;

  const {state, label} = summarizeSyncStatus(status);
  const color = state === 'problem' ? 'danger' : 'textSecondary';
  return (
    <SpringPressable
      aria-label={strings.sync.statusLabel(label)}
      onPress={() => navigation.navigate('ServerConnection')}
      style={styles.indicator}
    >
      {state === 'syncing' ? (
        <BusyIndicator color={color} />
      ) : (
        <AppIcon name={STATE_ICONS[state]} size={20} color={color} />
      )}
      <AppText variant="metadata" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.radius,
  },
  label: {flexShrink: 1},
});
