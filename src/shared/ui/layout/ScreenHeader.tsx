import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {strings} from '../../locale';
import {sizes, spacing} from '../../theme';
import {AppIconButton} from '../controls/AppIconButton';
import {AppText} from '../text/AppText';

interface ScreenHeaderProps {
  /** Set in the pixel font, so never the user's text. */
  title?: string;
  onBack?: () => void;
  /** Shows a cross named "Cancel", for a modal screen. */
  onCancel?: () => void;
  /** Icon buttons. They extend into the gutter, so that the last icon aligns with the content. */
  actions?: ReactNode;
  /** Any other control, after `actions`. */
  trailing?: ReactNode;
}

/** The width that the longest title and the back button need at the default text size. */
const MIN_HEADER_WIDTH = 265;

export function ScreenHeader({title, onBack, onCancel, actions, trailing}: ScreenHeaderProps) {
  const maxTitleScale = useWindowDimensions().width / MIN_HEADER_WIDTH;
  return (
    <View style={styles.header}>
      {onBack && (
        <AppIconButton
          icon="chevronLeft"
          label={strings.common.back}
          onPress={onBack}
          style={styles.leading}
        />
      )}
      {onCancel && (
        <AppIconButton
          icon="close"
          label={strings.common.cancel}
          onPress={onCancel}
          style={styles.leading}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={maxTitleScale}>
            {title}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  leading: {marginStart: -spacing.md},
  // The pixel font's glyphs are drawn above the center of their line.
  title: {flexGrow: 1, paddingTop: 2},
  actions: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginEnd: -spacing.md},
});
