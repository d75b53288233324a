import {useContext, useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, spacing, textStyles} from '../../theme';
import {FieldTrackerContext} from '../keyboard/FormScrollView';
import {AppText} from '../text/AppText';
import {InlineError} from '../text/InlineError';
import {FIELD_TEXT_PADDING, FieldFrame} from './FieldFrame';
import {ThemedTextInput, type ThemedTextInputProps} from './ThemedTextInput';

export interface TextFieldProps extends Omit<ThemedTextInputProps, 'onFocus' | 'onBlur'> {
  /** The accessible name, also shown above the field unless `isLabelHidden` is set. */
  label: string;
  isLabelHidden?: boolean;
  hasPrompt?: boolean;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A multiline input of this height fits above the keyboard with its error. Longer text scrolls. */
const MAX_WINDOW_SHARE = 0.26;

export function TextField({
  label,
  isLabelHidden = false,
  hasPrompt = false,
  error,
  hint,
  leading,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps) {
  const tracker = useContext(FieldTrackerContext);
  const bodyRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;

  useEffect(() => {
    if (!isFocused) return;
    const body = bodyRef.current;
    tracker?.trackField(body);
    return () => tracker?.releaseField(body);
  }, [isFocused, tracker]);

  return (
    <View style={containerStyle}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="sectionLabel" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View ref={bodyRef} onLayout={() => isFocused && tracker?.trackField(bodyRef.current)}>
        <FieldFrame {...{isFocused, hasPrompt, leading, trailing}} isInvalid={!!error}>
          <ThemedTextInput
            aria-label={label}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.input,
              (hasPrompt || !!leading) && styles.inputAfterLeading,
              inputProps.multiline && [styles.multiline, {maxHeight}],
              style,
            ]}
          />
        </FieldFrame>
        {!!error && <InlineError message={error} />}
        {!error && !!hint && (
          <AppText variant="metadata" color="textSecondary" style={styles.hint}>
            {hint}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: spacing.gutter, paddingBottom: 6},
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: FIELD_TEXT_PADDING.vertical,
  },
  inputAfterLeading: {paddingStart: FIELD_TEXT_PADDING.afterLeading},
  multiline: {
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
  hint: {paddingTop: spacing.sm},
});
