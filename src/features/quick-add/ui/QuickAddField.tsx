import {Fragment, useRef, useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextInput,
} from 'react-native';
import {strings} from '../../../shared/locale';
import {createThemedStyles, spacing, textStyles, useIsTextLarge} from '../../../shared/theme';
import {
  createLineChangeHandler,
  FIELD_TEXT_PADDING,
  FieldFrame,
  ThemedTextInput,
} from '../../../shared/ui';
import type {TextRange} from '../model/phrase';

interface QuickAddFieldProps {
  ref: Ref<TextInput>;
  line: string;
  markedRanges: readonly TextRange[];
  isInvalid: boolean;
  trailing: ReactNode;
  onChangeLine: (line: string) => void;
  onSubmit: () => void;
}

/**
 * The input lies over an invisible copy of its text, which draws the marks and sets the height.
 * The input's own text stays plain, so that marking never disturbs the keyboard's composition.
 */
export function QuickAddField({
  ref,
  line,
  markedRanges,
  isInvalid,
  trailing,
  onChangeLine,
  onSubmit,
}: QuickAddFieldProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  const isTextLarge = useIsTextLarge();
  // The example would wrap in large text.
  const placeholder = isTextLarge ? strings.quickAdd.label : strings.quickAdd.placeholder;

  return (
    <FieldFrame
      hasPrompt={!isTextLarge}
      isFocused={isFocused}
      isInvalid={isInvalid}
      trailing={trailing}
      trailingAlignment="flex-end"
      style={styles.frame}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({animated: false})}
        style={[styles.scroll, {maxHeight}]}
      >
        <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.copy]}>
          {markedRanges.map(({start, end}, index) => (
            <Fragment key={start}>
              {line.slice(markedRanges[index - 1]?.end ?? 0, start)}
              <Text style={styles.mark}>{line.slice(start, end)}</Text>
            </Fragment>
          ))}
          {line === '' ? placeholder : line.slice(markedRanges.at(-1)?.end ?? 0)}
        </Text>
        <ThemedTextInput
          ref={ref}
          aria-label={strings.quickAdd.label}
          placeholder={placeholder}
          value={line}
          onChangeText={createLineChangeHandler({line, onChangeLine, onSubmit})}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="done"
          textBreakStrategy="simple"
          style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        />
      </ScrollView>
    </FieldFrame>
  );
}

/** Four lines on the smallest phone. A longer text scrolls. */
const MAX_WINDOW_SHARE = 0.2;

const useStyles = createThemedStyles(({colors}) => ({
  frame: {flex: 1},
  scroll: {flexGrow: 0},
  text: {
    ...textStyles.body,
    paddingTop: FIELD_TEXT_PADDING.vertical,
    paddingBottom: FIELD_TEXT_PADDING.vertical,
    paddingStart: FIELD_TEXT_PADDING.afterLeading,
    paddingEnd: spacing.xs,
  },
  // Not transparent, which Android treats as unset and draws in black.
  copy: {color: colors.fillSubtle},
  mark: {
    // Android draws an underline in the text's color.
    color: Platform.OS === 'android' ? colors.strokeMuted : colors.fillStrong,
    backgroundColor: colors.fillStrong,
    textDecorationLine: 'underline',
    textDecorationColor: colors.foreground,
  },
  input: {textAlignVertical: 'top'},
}));
