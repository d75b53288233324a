import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, durationsMs, spacing} from '../../theme';
import {AppButton, type AppButtonProps} from '../controls/AppButton';
import {FormScrollView} from '../keyboard/FormScrollView';
import {KeyboardInsetView} from '../keyboard/KeyboardInsetView';
import {HardShadowBox} from '../layout/HardShadowBox';
import {AppText} from '../text/AppText';
import {OverlayModal} from './OverlayModal';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Side by side where they fit, otherwise stacked. The default variant is `outline`. */
  actions: AppButtonProps[];
  /** Called for Android's Back and for a tap outside the dialog. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  if (!props.isVisible) return null;
  return (
    <OverlayModal aria-label={props.title} onRequestClose={props.onClose}>
      <DialogContent {...props} />
    </OverlayModal>
  );
}

function DialogContent({title, message, actions, onClose, children}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => opacity.set(withTiming(1, {duration: durationsMs.fast})), [opacity]);
  return (
    <Animated.View style={[styles.scrim, fadeStyle]}>
      <KeyboardInsetView
        minInset={insets.bottom}
        style={[styles.viewport, {paddingTop: insets.top}]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <HardShadowBox style={styles.box} contentStyle={styles.boxContent}>
          <FormScrollView isHeightFitted contentStyle={styles.content}>
            <AppText role="heading" variant="heading" style={styles.text}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="secondary" color="textSecondary" style={styles.text}>
                {message}
              </AppText>
            )}
            {children}
          </FormScrollView>
          <View style={styles.actions}>
            {actions.map(action => (
              <AppButton key={action.label} variant="outline" {...action} style={styles.action} />
            ))}
          </View>
        </HardShadowBox>
      </KeyboardInsetView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  // A dialog that does not fit shrinks: its text scrolls, and its actions stay in view.
  box: {flexShrink: 1, width: '100%', maxWidth: 340, marginVertical: spacing.sm},
  boxContent: {flexShrink: 1, overflow: 'hidden'},
  content: {gap: 10, padding: spacing.gutter, paddingBottom: spacing.sm},
  text: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    padding: spacing.gutter,
    paddingTop: spacing.md,
  },
  action: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
}));
