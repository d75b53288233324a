import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createThemedStyles, durationsMs, sizes} from '../../theme';

const THUMB_TRAVEL = 20;

/** Decorative: the pressable parent has the `switch` role and its state. */
export function SwitchMark({isOn}: {isOn: boolean}) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: durationsMs.fast})}],
  }));
  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    width: 48,
    height: 28,
    padding: 2,
    borderRadius: 14,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
  },
  trackOn: {backgroundColor: colors.foreground},
  thumb: {width: 20, height: 20, borderRadius: 10, backgroundColor: colors.foreground},
  thumbOn: {backgroundColor: colors.background},
}));
