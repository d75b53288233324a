import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, spacing} from '../../theme';
import {KeyboardInsetView} from '../keyboard/KeyboardInsetView';
import {MessageHost} from '../messages/MessageHost';

export interface ScreenContainerProps {
  /** A tab screen leaves the bottom inset to the tab bar. A modal screen is a sheet on iOS. */
  presentation?: 'stack' | 'tab' | 'modal';
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. It has the page gutter. */
  footer?: ReactNode;
  /** A hidden footer keeps its state. */
  isFooterHidden?: boolean;
  children: ReactNode;
}

/** The root of every screen. It keeps its content clear of the system bars and the keyboard. */
export function ScreenContainer({
  presentation = 'stack',
  header,
  footer,
  isFooterHidden = false,
  children,
}: ScreenContainerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSheet = presentation === 'modal' && Platform.OS === 'ios';
  const padding = {
    paddingTop: isSheet ? spacing.sm : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardInsetView
      anchor={isSheet ? 'bottom' : 'top'}
      minInset={presentation === 'tab' ? 0 : Math.max(insets.bottom, footer ? spacing.sm : 0)}
      style={[styles.screen, padding]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        <MessageHost />
      </View>
      {footer && <View style={[styles.footer, isFooterHidden && styles.hidden]}>{footer}</View>}
    </KeyboardInsetView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  hidden: {display: 'none'},
  footer: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
}));
