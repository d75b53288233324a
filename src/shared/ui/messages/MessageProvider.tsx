import {createContext, useContext, useState, type ReactNode} from 'react';
import type {Clock} from '../../platform';
import {createMessageStore, type MessageActions, type MessageStore} from './messageStore';

export const MessageStoreContext = createContext<MessageStore | null>(null);

export function MessageProvider({clock, children}: {clock: Clock; children: ReactNode}) {
  const [store] = useState(() => createMessageStore(clock));
  return <MessageStoreContext value={store}>{children}</MessageStoreContext>;
}

/** The returned object is stable across renders. */
export function useMessages(): MessageActions {
  const store = useContext(MessageStoreContext);
  if (!store) throw new Error('useMessages was called outside a MessageProvider.');
  return store.actions;
}
