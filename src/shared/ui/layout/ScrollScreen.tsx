import type {Ref} from 'react';
import {StyleSheet, type ScrollView} from 'react-native';
import {spacing} from '../../theme';
import {FormScrollView} from '../keyboard/FormScrollView';
import {MessageSpacer} from '../messages/MessageSpacer';
import {ScreenContainer, type ScreenContainerProps} from './ScreenContainer';

interface ScrollScreenProps extends ScreenContainerProps {
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls inside the page gutter: a form, or a page of rows. */
export function ScrollScreen({scrollRef, children, ...containerProps}: ScrollScreenProps) {
  const hasBottomBar = containerProps.presentation === 'tab' || !!containerProps.footer;
  return (
    <ScreenContainer {...containerProps}>
      <FormScrollView ref={scrollRef} hasBottomEdge={hasBottomBar} contentStyle={styles.content}>
        {children}
        <MessageSpacer />
      </FormScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter},
});
