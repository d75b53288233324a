import {useMemo, type ReactNode} from 'react';
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {createThemedStyles, spacing} from '../../theme';

interface ScrollHandlers {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onContentSizeChange: (width: number, height: number) => void;
}

interface ScrollEdgesProps {
  /** False where no bar lies under the view. */
  hasBottomEdge?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Renders the scroll view or list, which must take the handlers. */
  children: (handlers: ScrollHandlers) => ReactNode;
}

/** Content starts and ends with padding, and hiding only that needs no line. */
const TOP_THRESHOLD = spacing.xs;
const BOTTOM_THRESHOLD = spacing.xl;

/** Draws a line on each edge of a scroll view while that edge cuts through its content. */
export function ScrollEdges({hasBottomEdge = true, style, children}: ScrollEdgesProps) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const viewportHeight = useSharedValue(Infinity);
  const topStyle = useAnimatedStyle(() => ({opacity: offset.get() > TOP_THRESHOLD ? 1 : 0}));
  const bottomStyle = useAnimatedStyle(() => {
    const hiddenHeight = contentHeight.get() - viewportHeight.get() - Math.max(offset.get(), 0);
    return {opacity: hiddenHeight > BOTTOM_THRESHOLD ? 1 : 0};
  });
  const handlers = useMemo<ScrollHandlers>(
    () => ({
      onScroll: event => offset.set(event.nativeEvent.contentOffset.y),
      onContentSizeChange: (_width, height) => contentHeight.set(height),
    }),
    [offset, contentHeight],
  );
  return (
    <View
      onLayout={event => viewportHeight.set(event.nativeEvent.layout.height)}
      style={style ?? styles.fill}
    >
      {children(handlers)}
      <Animated.View style={[styles.edge, styles.top, topStyle]} />
      {hasBottomEdge && <Animated.View style={[styles.edge, styles.bottom, bottomStyle]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    pointerEvents: 'none',
    backgroundColor: colors.fillStrong,
  },
  top: {top: 0},
  bottom: {bottom: 0},
}));
