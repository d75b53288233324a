import type {LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {durationsMs} from '../../../shared/theme';

type Point = {
  x: number;
  y: number;
};

/** The offset is that of the content's center from the viewport's center. */
type ZoomTransform = Point & {
  scale: number;
};

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const TIMING = {duration: durationsMs.normal};

/** Limits the offset so that the content's edges never move inside the viewport. */
function clampOffset({scale, x, y}: ZoomTransform, center: Point): ZoomTransform {
  'worklet';
  const maxX = center.x * (scale - 1);
  const maxY = center.y * (scale - 1);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** Multiplies the scale by `factor`, and keeps the content under `focus` where it is. */
function scaleAround(current: ZoomTransform, factor: number, focus: Point, center: Point) {
  'worklet';
  const scale = clamp(current.scale * factor, 1, MAX_SCALE);
  const ratio = scale / current.scale;
  const x = (focus.x - center.x) * (1 - ratio) + current.x * ratio;
  const y = (focus.y - center.y) * (1 - ratio) + current.y * ratio;
  return clampOffset({scale, x, y}, center);
}

/** Pinch, pan and double tap. Attach `gesture` and `onLayout` to the viewport, not the content. */
export function useZoomGesture() {
  const center = useSharedValue({x: 0, y: 0});
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    zoom.set(scaleAround(zoom.get(), scaleChange, {x: focalX, y: focalY}, center.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      zoom.set(clampOffset({scale, x: x + changeX, y: y + changeY}, center.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({x, y}) => {
      const factor = zoom.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleAround(zoom.get(), factor, {x, y}, center.get()), TIMING));
    });

  const contentStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    contentStyle,
    onLayout: ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      center.set({x: layout.width / 2, y: layout.height / 2});
    },
    zoomBy: (factor: number) => {
      zoom.set(withTiming(scaleAround(zoom.get(), factor, center.get(), center.get()), TIMING));
    },
  };
}
