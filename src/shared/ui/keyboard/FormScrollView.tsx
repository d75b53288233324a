import {
  createContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {Keyboard, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {ScrollEdges} from '../layout/ScrollEdges';
import {getRevealOffset} from './getRevealOffset';

/** `field` is the view that holds an input and its error. */
interface FieldTracker {
  /** Scrolls to `field`, and again whenever the viewport is resized. */
  trackField(field: View | null): void;
  releaseField(field: View | null): void;
}

export const FieldTrackerContext = createContext<FieldTracker | null>(null);

interface FormScrollViewProps {
  ref?: Ref<ScrollView | null>;
  /** Takes the height of its content, instead of filling its parent. */
  isHeightFitted?: boolean;
  hasBottomEdge?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field in view with its label and error. The system reveals only the caret. */
export function FormScrollView({
  ref,
  isHeightFitted,
  hasBottomEdge,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({offset: 0, height: Infinity});
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current);

  const tracker = useMemo<FieldTracker>(
    () => ({
      trackField(field) {
        focusedField.current = field;
        if (!contentRef.current) return;
        field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
          scrollRef.current?.scrollTo({y: getRevealOffset({top, height}, viewport.current)});
        });
      },
      releaseField(field) {
        // The next field's focus event can precede this field's blur event.
        if (focusedField.current === field) focusedField.current = null;
      },
    }),
    [],
  );

  // iOS limits scrollTo by the view's current height, which shrinks until the keyboard is in place.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      tracker.trackField(focusedField.current),
    );
    return () => subscription.remove();
  }, [tracker]);

  const growth = isHeightFitted ? styles.fit : styles.fill;
  return (
    <ScrollEdges hasBottomEdge={hasBottomEdge} style={[styles.frame, growth]}>
      {({onScroll, onContentSizeChange}) => (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={!isHeightFitted}
          scrollEventThrottle={16}
          onScroll={event => {
            viewport.current.offset = event.nativeEvent.contentOffset.y;
            onScroll(event);
          }}
          onContentSizeChange={onContentSizeChange}
          onLayout={event => {
            viewport.current.height = event.nativeEvent.layout.height;
            tracker.trackField(focusedField.current);
          }}
          style={growth}
          contentContainerStyle={growth}
        >
          <View ref={contentRef} style={[growth, contentStyle]}>
            <FieldTrackerContext value={tracker}>{children}</FieldTrackerContext>
          </View>
        </ScrollView>
      )}
    </ScrollEdges>
  );
}

const styles = StyleSheet.create({
  frame: {flexShrink: 1},
  fill: {flexGrow: 1},
  // On a phone, a child with flexGrow can stretch a parent that has no height of its own.
  fit: {flexGrow: 0},
});
