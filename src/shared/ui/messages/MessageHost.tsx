import {useContext} from 'react';
import {ScrollView} from 'react-native';
import {useStore} from 'zustand';
import {createThemedStyles, spacing} from '../../theme';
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
  const styles = useStyles();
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

const useStyles = createThemedStyles(({colors}) => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '60%',
    backgroundColor: colors.background,
  },
  content: {gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs},
}));
