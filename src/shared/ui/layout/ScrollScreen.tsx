import type {Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {MessageSpacer} from '../messages/MessageSpacer';
import {ScreenContainer, type ScreenContainerProps} from './ScreenContainer';

interface ScrollScreenProps extends ScreenContainerProps {
  scrollRef?: Ref<ScrollView>;
}

/** A screen whose content scrolls inside the page gutter: a form, or a page of rows. */
export function ScrollScreen({scrollRef, children, ...containerProps}: ScrollScreenProps) {
  return (
    <ScreenContainer {...containerProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        <MessageSpacer />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});
