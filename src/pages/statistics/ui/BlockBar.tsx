import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {durationsMs, useAppTheme} from '../../../shared/theme';

const BAR_THICKNESS = 32;
const ROW_BAR_THICKNESS = 20;
const BLOCK_GAP = 3;
const BASELINE_THICKNESS = 2;

interface BlockBarProps {
  /** 0 draws a baseline. */
  blockCount: number;
  /** The length of a block and its gap. */
  blockPitch: number;
  isEmphasized: boolean;
  isHorizontal: boolean;
}

/** A bar of blocks that grows once, upward or toward the trailing edge. */
export function BlockBar({blockCount, blockPitch, isEmphasized, isHorizontal}: BlockBarProps) {
  const {colors} = useAppTheme();
  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({
    transform: [isHorizontal ? {scaleX: growth.get()} : {scaleY: growth.get()}],
  }));
  useEffect(() => growth.set(withTiming(1, {duration: durationsMs.slow})), [growth]);

  const getSize = (length: number) =>
    isHorizontal
      ? {width: length, height: ROW_BAR_THICKNESS}
      : {width: BAR_THICKNESS, height: length};
  if (blockCount === 0) {
    return (
      <View
        style={[
          getSize(BASELINE_THICKNESS),
          !isHorizontal && styles.columnBaseline,
          {backgroundColor: colors.strokeMuted},
        ]}
      />
    );
  }
  return (
    <Animated.View style={[isHorizontal ? styles.row : styles.column, growthStyle]}>
      <Svg {...getSize(blockCount * blockPitch)}>
        {Array.from({length: blockCount}, (_, index) => (
          <Rect
            key={index}
            x={isHorizontal ? index * blockPitch : 0}
            y={isHorizontal ? 0 : index * blockPitch + BLOCK_GAP}
            {...getSize(blockPitch - BLOCK_GAP)}
            fill={isEmphasized ? colors.foreground : colors.textSecondary}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: {transformOrigin: 'bottom'},
  row: {transformOrigin: 'left'},
  columnBaseline: {marginTop: BLOCK_GAP},
});
