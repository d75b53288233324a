import {useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, spacing} from '../../theme';
import {MessageHost} from '../messages/MessageHost';

export interface ScreenContainerProps {
  /** A tab screen leaves the bottom inset to the tab bar. A modal screen is a sheet on iOS. */
  presentation?: 'stack' | 'tab' | 'modal';
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. It has the page gutter. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen, and the only component that compensates for the keyboard. */
export function ScreenContainer({
  presentation = 'stack',
  header,
  footer,
  children,
}: ScreenContainerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const isSheet = presentation === 'modal' && Platform.OS === 'ios';
  // KeyboardAvoidingView assumes that it starts at the top of the window, which a sheet does not.
  const screenTop = isSheet ? windowHeight - screenHeight : 0;
  const padding = {
    paddingTop: isSheet ? spacing.sm : insets.top,
    paddingBottom: presentation === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenTop - padding.paddingBottom}
      onLayout={event => isSheet && setScreenHeight(event.nativeEvent.layout.height)}
      style={styles.screen}
    >
      <View style={[styles.fill, padding]}>
        {header}
        <View style={styles.fill}>
          {children}
          <MessageHost />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  footer: {gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
}));
