import {useContext} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {spacing} from '../../theme';
import {useIsScreenFocused} from '../layout/useIsScreenFocused';
import {MessageBar} from './MessageBar';
import {MessageStoreContext} from './MessageProvider';
import type {MessageStore} from './messageStore';

/** Shows the live messages at the bottom of its parent, on the focused screen only. */
export function MessageHost() {
  const store = useContext(MessageStoreContext);
  const isFocused = useIsScreenFocused();
  return store && isFocused ? <MessageStack store={store} /> : null;
}

function MessageStack({store}: {store: MessageStore}) {
  const messages = useStore(store.state, state => state.messages);
  if (messages.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      onLayout={event => store.state.setState({stackHeight: event.nativeEvent.layout.height})}
      style={styles.stack}
      contentContainerStyle={styles.content}
    >
      {messages.map(message => (
        <MessageBar key={message.id} message={message} store={store} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.xs,
    maxHeight: '50%',
  },
  content: {gap: 6},
});
