import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {durationsMs, useAppTheme} from '../../theme';
import type {TextColor} from '../text/AppText';

const BLOCK_INDEXES = [0, 1, 2];

/** Three blocks that light up in turn. Decorative: the parent sets `aria-busy` or a text. */
export function BusyIndicator({color = 'foreground'}: {color?: TextColor}) {
  const position = useSharedValue(0);
  useEffect(() => {
    const duration = durationsMs.slow * BLOCK_INDEXES.length;
    position.set(
      withRepeat(withTiming(BLOCK_INDEXES.length, {duration, easing: Easing.linear}), -1),
    );
  }, [position]);
  return (
    <View aria-hidden style={styles.blocks}>
      {BLOCK_INDEXES.map(index => (
        <BusyBlock key={index} index={index} position={position} color={color} />
      ))}
    </View>
  );
}

interface BusyBlockProps {
  index: number;
  position: SharedValue<number>;
  color: TextColor;
}

function BusyBlock({index, position, color}: BusyBlockProps) {
  const {colors} = useAppTheme();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.floor(position.get()) === index ? 1 : 0.4,
  }));
  return <Animated.View style={[styles.block, {backgroundColor: colors[color]}, opacityStyle]} />;
}

const styles = StyleSheet.create({
  blocks: {flexDirection: 'row', gap: 3},
  block: {width: 6, height: 6},
});
