import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {clamp} from 'react-native-reanimated';
import {useHaptics} from '../../../shared/ui';

interface WeekSliderProps {
  label: string;
  /** The spoken value of the selected week. */
  valueText: string;
  weekCount: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  children: ReactNode;
}

const DRAG_THRESHOLD = 8;
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Makes the whole plot one touch target, since eight columns of 48 do not fit a phone. */
export function WeekSlider({
  label,
  valueText,
  weekCount,
  selectedIndex,
  onSelect,
  children,
}: WeekSliderProps) {
  const triggerHaptic = useHaptics();
  const [width, setWidth] = useState(1);

  function selectWeek(requestedIndex: number) {
    const index = clamp(requestedIndex, 0, weekCount - 1);
    if (index === selectedIndex) return;
    triggerHaptic('selection');
    onSelect(index);
  }

  const selectWeekAt = ({x}: {x: number}) => selectWeek(Math.floor((x / width) * weekCount));
  const tap = Gesture.Tap().runOnJS(true).onStart(selectWeekAt);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectWeekAt);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={weekCount - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectWeek(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
