import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {strings} from '../../locale';
import type {Clock} from '../../platform';
import {createThemedStyles, sizes, spacing} from '../../theme';
import {AppIconButton} from '../controls/AppIconButton';
import {SpringPressable} from '../controls/SpringPressable';
import {AppIcon} from '../icon/AppIcon';
import {AppText} from '../text/AppText';
import type {BarMessage, MessageStore} from './messageStore';

export function MessageBar({message, store}: {message: BarMessage; store: MessageStore}) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const {id, kind, text, action} = message;
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      style={[styles.bar, kind === 'error' && styles.errorBar]}
    >
      {kind === 'error' && <AppIcon name="alert" size={20} color="background" />}
      <AppText
        variant="chip"
        color="background"
        maxFontSizeMultiplier={1.5}
        numberOfLines={action && kind !== 'error' ? 3 : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
      {action ? (
        <SpringPressable
          aria-label={action.label}
          haptic="selection"
          onPress={() => store.removeMessage(id) && action.onPress()}
          pressedStyle={styles.pressed}
          style={styles.action}
        >
          {kind === 'undo' && <AppIcon name="undo" size={18} color="background" />}
          <AppText variant="button" color="background" maxFontSizeMultiplier={1.5}>
            {action.label}
          </AppText>
        </SpringPressable>
      ) : (
        <AppIconButton
          icon="close"
          iconSize={20}
          color="background"
          label={strings.common.dismiss}
          onPress={() => store.removeMessage(id)}
        />
      )}
      {kind === 'undo' && !isMotionReduced && (
        <CountdownLine message={message} clock={store.clock} />
      )}
    </View>
  );
}

/** Starts from the remaining time, because the bar mounts again when the screen changes. */
function CountdownLine({message, clock}: {message: BarMessage; clock: Clock}) {
  const styles = useStyles();
  const {expiresAt, durationMs} = message;
  const remainingRatio = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({transform: [{scaleX: remainingRatio.get()}]}));
  useEffect(() => {
    const remainingMs = Math.max(expiresAt - clock.getTimestamp(), 0);
    remainingRatio.set(remainingMs / durationMs);
    remainingRatio.set(withTiming(0, {duration: remainingMs, easing: Easing.linear}));
  }, [clock, durationMs, expiresAt, remainingRatio]);
  return <Animated.View style={[styles.countdown, scaleStyle]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colors.foreground,
  },
  errorBar: {backgroundColor: colors.danger},
  text: {flex: 1, marginVertical: 10},
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 6,
    paddingEnd: 14,
  },
  pressed: {opacity: 0.7},
  countdown: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    transformOrigin: 'left',
    pointerEvents: 'none',
    backgroundColor: colors.strokeMuted,
  },
}));
