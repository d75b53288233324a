import {Fragment, useRef, useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import {strings} from '../../../shared/locale';
import {createThemedStyles, sizes, spacing, textStyles, useAppTheme} from '../../../shared/theme';
import {AppText, createLineChangeHandler} from '../../../shared/ui';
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
  const {colors, isDark} = useAppTheme();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useWindowDimensions().fontScale > MAX_EXAMPLE_FONT_SCALE;
  const placeholder = isTextLarge ? strings.quickAdd.label : strings.quickAdd.placeholder;

  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <AppText aria-hidden variant="button" style={styles.prompt}>
        {'>'}
      </AppText>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({animated: false})}
        style={styles.scroll}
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
        <TextInput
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
          cursorColor={colors.foreground}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={Platform.OS === 'android' ? colors.strokeMuted : colors.foreground}
          selectionHandleColor={colors.foreground}
          style={[StyleSheet.absoluteFill, styles.text, styles.input]}
        />
      </ScrollView>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** Above it, the example in the placeholder would wrap. */
const MAX_EXAMPLE_FONT_SCALE = 1.4;
const TEXT_PADDING = 13.5;
/** Four lines at the default text size. A longer line scrolls. */
const MAX_HEIGHT = 111;

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.fillSubtle,
    backgroundColor: colors.fillSubtle,
  },
  focused: {borderColor: colors.foreground},
  invalid: {borderColor: colors.danger},
  prompt: {paddingStart: spacing.md, paddingTop: TEXT_PADDING - sizes.border},
  // The input and the trailing control overlap the border, to be 48 high in a field of 48.
  scroll: {flex: 1, maxHeight: MAX_HEIGHT, marginVertical: -sizes.border},
  trailing: {alignSelf: 'flex-end', margin: -sizes.border},
  text: {
    ...textStyles.body,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
    paddingStart: 9,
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
  input: {
    color: colors.foreground,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
