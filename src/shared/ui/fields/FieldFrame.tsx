import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createThemedStyles, sizes, spacing, textStyles} from '../../theme';
import {AppText} from '../text/AppText';

export const FIELD_TEXT_PADDING = {
  /** Centers one line in a field of 48. */
  vertical: (sizes.touchTarget - textStyles.body.lineHeight) / 2,
  /** One character's width after the prompt or the leading icon. */
  afterLeading: 9,
};

interface FieldFrameProps {
  isFocused: boolean;
  isInvalid: boolean;
  /** Draws `>` before the first line. */
  hasPrompt?: boolean;
  leading?: ReactNode;
  /** A control inside the field, such as an AppIconButton. */
  trailing?: ReactNode;
  trailingAlignment?: 'center' | 'flex-end';
  style?: StyleProp<ViewStyle>;
  /** The input. */
  children: ReactNode;
}

export function FieldFrame({
  isFocused,
  isInvalid,
  hasPrompt,
  leading,
  trailing,
  trailingAlignment = 'center',
  style,
  children,
}: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {hasPrompt && (
        <AppText aria-hidden variant="button" style={styles.prompt}>
          {'>'}
        </AppText>
      )}
      <View style={styles.input}>{children}</View>
      {trailing && (
        <View style={[styles.trailing, {alignSelf: trailingAlignment}]}>{trailing}</View>
      )}
      {(isFocused || isInvalid) && <View style={[styles.border, isInvalid && styles.invalid]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    flexDirection: 'row',
    paddingHorizontal: sizes.border,
    borderRadius: sizes.radius,
    backgroundColor: colors.fillSubtle,
  },
  // The border lies over the input, which fills the field's height and can scroll its text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
    borderColor: colors.foreground,
  },
  invalid: {borderColor: colors.danger},
  leading: {alignSelf: 'center', paddingStart: 10},
  prompt: {paddingStart: spacing.md, paddingTop: FIELD_TEXT_PADDING.vertical},
  input: {flex: 1},
  trailing: {marginHorizontal: -sizes.border},
}));
