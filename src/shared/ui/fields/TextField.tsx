import {useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, sizes, spacing, textStyles, useAppTheme} from '../../theme';
import {AppText} from '../text/AppText';
import {InlineError} from '../text/InlineError';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name, also shown above the field unless `isLabelHidden` is set. */
  label: string;
  isLabelHidden?: boolean;
  hasPrompt?: boolean;
  error?: string;
  leading?: ReactNode;
  /** A control inside the field, such as an AppIconButton. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hasPrompt = false,
  error,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {colors, isDark} = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={containerStyle}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        {hasPrompt && (
          <AppText
            aria-hidden
            variant="button"
            style={[styles.prompt, inputProps.multiline && styles.multilinePrompt]}
          >
            {'>'}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          cursorColor={colors.foreground}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={Platform.OS === 'android' ? colors.strokeMuted : colors.foreground}
          selectionHandleColor={colors.foreground}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            (hasPrompt || !!leading) && styles.inputAfterLeading,
            inputProps.multiline && styles.multiline,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {!!error && <InlineError message={error} />}
    </View>
  );
}

/** Centers one line in a field of 48. */
const MULTILINE_PADDING = 13.5;
const {fontFamily, fontSize, lineHeight} = textStyles.body;

const useStyles = createThemedStyles(({colors}) => ({
  label: {paddingTop: spacing.gutter, paddingBottom: 6},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.fillSubtle,
    backgroundColor: colors.fillSubtle,
  },
  focused: {borderColor: colors.foreground},
  invalid: {borderColor: colors.danger},
  leading: {paddingStart: 10},
  prompt: {paddingStart: spacing.md},
  multilinePrompt: {
    alignSelf: 'flex-start',
    paddingTop: MULTILINE_PADDING - sizes.border,
  },
  // The input and the trailing control overlap the border, to be 48 high in a field of 48.
  trailing: {margin: -sizes.border},
  // A single-line input has no lineHeight, which would shift its text down on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginVertical: -sizes.border,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily,
    fontSize,
    color: colors.foreground,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterLeading: {paddingStart: 9},
  multiline: {
    maxHeight: 220,
    paddingVertical: MULTILINE_PADDING,
    lineHeight,
    textAlignVertical: 'top',
  },
}));
