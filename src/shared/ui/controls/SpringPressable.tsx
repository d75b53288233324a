import {useState, type ReactNode} from 'react';
import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type {HapticEffect} from '../../platform';
import {createThemedStyles, durationsMs} from '../../theme';
import {useHaptics} from './HapticsProvider';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = {duration: durationsMs.normal, dampingRatio: 0.7};

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode | ((isPressed: boolean) => ReactNode);
  style?: StyleProp<ViewStyle>;
  /** Replaces the default `fillSubtle` background of the pressed state. `null` applies none. */
  pressedStyle?: StyleProp<ViewStyle>;
  pressedScale?: number;
  haptic?: HapticEffect;
}

export function SpringPressable({
  children,
  style,
  pressedStyle,
  pressedScale = 0.97,
  haptic,
  onPress,
  role = 'button',
  ...props
}: SpringPressableProps) {
  const styles = useStyles();
  const triggerHaptic = useHaptics();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  function updatePressedState(isNowPressed: boolean) {
    setIsPressed(isNowPressed);
    if (!isMotionReduced) scale.set(withSpring(isNowPressed ? pressedScale : 1, SPRING_CONFIG));
  }

  return (
    <ScalablePressable
      {...props}
      role={role}
      onPressIn={() => updatePressedState(true)}
      onPressOut={() => updatePressedState(false)}
      onPress={event => {
        if (haptic) triggerHaptic(haptic);
        onPress?.(event);
      }}
      style={[
        style,
        isPressed && (pressedStyle === undefined ? styles.pressed : pressedStyle),
        scaleStyle,
      ]}
    >
      {typeof children === 'function' ? children(isPressed) : children}
    </ScalablePressable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pressed: {backgroundColor: colors.fillSubtle},
}));
