import type {Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {createThemedStyles, textStyles, useAppTheme} from '../../theme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input without a frame, in the theme's font and colors. */
export function ThemedTextInput({style, ...props}: ThemedTextInputProps) {
  const {colors, isDark} = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      cursorColor={colors.foreground}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={Platform.OS === 'android' ? colors.strokeMuted : colors.foreground}
      selectionHandleColor={colors.foreground}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const {fontFamily, fontSize} = textStyles.body;

// A single-line input has no lineHeight, which would shift its text down on iOS.
const useStyles = createThemedStyles(({colors}) => ({
  input: {fontFamily, fontSize, color: colors.foreground},
}));
