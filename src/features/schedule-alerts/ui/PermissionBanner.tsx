import {StyleSheet} from 'react-native';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {Banner} from '../../../shared/ui';
import {
  findBlockingSetting,
  useNotificationStatus,
  useOpenSystemSettings,
} from '../model/systemStatus';

/** Renders nothing while the system can show alerts. */
export function PermissionBanner() {
  const {title, message, action} = strings.alerts.banner;
  const status = useNotificationStatus().data;
  const openSystemSettings = useOpenSystemSettings();
  const blockingSetting = status && findBlockingSetting(status);
  if (!blockingSetting) return null;
  return (
    <Banner
      icon="bellOff"
      title={title}
      message={message}
      actions={[{label: action, onPress: () => openSystemSettings(blockingSetting)}]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter, marginVertical: spacing.sm},
});
