import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {useKeyboardTopEdge} from './useKeyboardTopEdge';

interface KeyboardInsetViewProps {
  /** The edge of the window that the view touches. An iOS sheet touches only the bottom. */
  anchor?: 'top' | 'bottom';
  /** The bottom padding while the keyboard covers less than that. */
  minInset: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Pads its content by the height that the keyboard covers. Unlike KeyboardAvoidingView, it also
 * does so when it mounts under a keyboard that is already open.
 */
export function KeyboardInsetView({
  anchor = 'top',
  minInset,
  style,
  children,
}: KeyboardInsetViewProps) {
  const keyboardTop = useKeyboardTopEdge();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);
  const bottomEdge = anchor === 'top' ? height : windowHeight;
  const overlap = keyboardTop === null ? 0 : bottomEdge - keyboardTop;
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[style, {paddingBottom: Math.max(overlap, minInset)}]}
    >
      {children}
    </View>
  );
}
