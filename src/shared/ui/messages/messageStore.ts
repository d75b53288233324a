import {AccessibilityInfo} from 'react-native';
import {createStore} from 'zustand';
import {strings} from '../../locale';
import type {Clock} from '../../platform';

export interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface BarMessage {
  id: number;
  kind: 'undo' | 'info' | 'error';
  text: string;
  action?: MessageAction;
  durationMs: number;
  expiresAt: number;
}

export interface UndoOptions {
  text: string;
  onUndo: () => void;
}

export interface MessageActions {
  showUndo: (options: UndoOptions) => void;
  showInfo: (text: string, action?: MessageAction) => void;
  showError: (text: string, action?: MessageAction) => void;
  /** Removes every message, and calls none of their callbacks. */
  clearMessages: () => void;
}

interface MessageState {
  /** Newest first. */
  messages: BarMessage[];
  /** The last measured height of the stack of bars. */
  stackHeight: number;
}

const DURATIONS_MS_BY_KIND = {undo: 5_000, info: 5_000, error: 8_000};

/** Only the newest info is shown, an error is shown once, and no undo is replaced. */
function isReplacedBy(message: BarMessage, {kind, text}: Pick<BarMessage, 'kind' | 'text'>) {
  if (message.kind !== kind) return false;
  return kind === 'info' || (kind === 'error' && message.text === text);
}

/** Each message has its own timer, so a new message never shortens an undo. */
export function createMessageStore(clock: Clock) {
  const state = createStore<MessageState>(() => ({messages: [], stackHeight: 0}));
  const cancelTimerById = new Map<number, () => void>();
  let nextId = 1;

  /** Returns false if the message with `id` was already removed. */
  function removeMessage(id: number): boolean {
    cancelTimerById.get(id)?.();
    state.setState(({messages}) => ({messages: messages.filter(message => message.id !== id)}));
    return cancelTimerById.delete(id);
  }

  function addMessage(content: Pick<BarMessage, 'kind' | 'text' | 'action'>) {
    const {kind, text, action} = content;
    const replaced = state.getState().messages.find(message => isReplacedBy(message, content));
    if (replaced) removeMessage(replaced.id);

    const id = nextId++;
    const durationMs = DURATIONS_MS_BY_KIND[kind];
    const message = {...content, id, durationMs, expiresAt: clock.getTimestamp() + durationMs};
    cancelTimerById.set(
      id,
      clock.startTimer(() => removeMessage(id), durationMs),
    );
    state.setState(({messages}) => ({messages: [message, ...messages]}));
    AccessibilityInfo.announceForAccessibility(action ? `${text}. ${action.label}` : text);
  }

  const actions: MessageActions = {
    showUndo: ({text, onUndo}) =>
      addMessage({kind: 'undo', text, action: {label: strings.common.undo, onPress: onUndo}}),
    showInfo: (text, action) => addMessage({kind: 'info', text, action}),
    showError: (text, action) => addMessage({kind: 'error', text, action}),
    clearMessages: () => state.getState().messages.forEach(({id}) => removeMessage(id)),
  };

  return {state, actions, removeMessage, clock};
}

export type MessageStore = ReturnType<typeof createMessageStore>;
