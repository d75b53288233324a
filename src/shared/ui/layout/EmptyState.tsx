import {ScrollView, StyleSheet, useWindowDimensions, type ScrollViewProps} from 'react-native';
import {spacing} from '../../theme';
import {AppButton, type AppButtonProps} from '../controls/AppButton';
import {AppIcon, type IconName} from '../icon/AppIcon';
import {AppText} from '../text/AppText';

interface EmptyStateProps extends Pick<ScrollViewProps, 'refreshControl'> {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<AppButtonProps, 'label' | 'icon' | 'onPress' | 'isBusy'>;
}

const SHORT_WINDOW_HEIGHT = 640;

/** An empty, no-results or error state. It fills its parent, and scrolls when it does not fit. */
export function EmptyState({icon, title, message, action, refreshControl}: EmptyStateProps) {
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <AppIcon name={icon} size={isWindowShort ? 64 : 96} />
      <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {action && <AppButton {...action} variant="outline" style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  text: {maxWidth: 320, textAlign: 'center'},
  title: {marginTop: spacing.md},
  action: {maxWidth: '100%', marginTop: spacing.md},
});
