import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {spacing} from '../../theme';
import {MessageStoreContext} from './MessageProvider';
import type {MessageStore} from './messageStore';

/** The bottom padding of scrolling content. It grows so that the last row can clear the bars. */
export function MessageSpacer() {
  const store = useContext(MessageStoreContext);
  return <View style={styles.spacer}>{store && <StackPlaceholder store={store} />}</View>;
}

function StackPlaceholder({store}: {store: MessageStore}) {
  const height = useStore(store.state, ({messages, stackHeight}) =>
    messages.length === 0 ? 0 : stackHeight,
  );
  return <View style={{height}} />;
}

const styles = StyleSheet.create({spacer: {minHeight: spacing.xl}});
