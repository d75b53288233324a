import {useState, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import {spacing} from '../../theme';
import {AppButton, type AppButtonProps} from '../controls/AppButton';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<AppButtonProps, 'label' | 'icon' | 'onPress' | 'isBusy'>;
  /** Shown at the top, and scrolls with the rest. */
  banners?: ReactNode;
}

const SHORT_WINDOW_HEIGHT = 640;
/** Below this height at the default text size, the icon would push the action out of view. */
const MIN_HEIGHT_WITH_ICON = 280;
const MIN_HEIGHT_WITH_SPACING = 200;

/** An empty, no-results or error state. It fills its parent, and scrolls when it does not fit. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  banners,
  refreshControl,
}: EmptyStateProps) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const [bannersHeight, setBannersHeight] = useState(0);
  const height = viewportHeight - bannersHeight;
  const hasIcon = height >= MIN_HEIGHT_WITH_ICON * fontScale;
  const isTight = height < MIN_HEIGHT_WITH_SPACING * fontScale;
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.container}
      contentContainerStyle={styles.scrollContent}
    >
      {banners && (
        <View onLayout={event => setBannersHeight(event.nativeEvent.layout.height)}>{banners}</View>
      )}
      <View style={[styles.content, isTight && styles.tightContent]}>
        {hasIcon && (
          <View style={styles.icon}>
            <AppIcon name={icon} size={windowHeight < SHORT_WINDOW_HEIGHT ? 64 : 96} />
          </View>
        )}
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        )}
        {action && (
          <AppButton
            {...action}
            variant="outline"
            style={[styles.action, isTight && styles.tightAction]}
          />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  tightContent: {gap: spacing.xs, paddingVertical: spacing.xs},
  tightAction: {marginTop: spacing.xs},
  text: {maxWidth: 320, textAlign: 'center'},
  icon: {marginBottom: spacing.md},
  action: {minWidth: 140, maxWidth: '100%', marginTop: spacing.md},
});
