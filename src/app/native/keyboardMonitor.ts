import {Keyboard, Platform, type KeyboardEvent} from 'react-native';
import {createStore} from 'zustand';
import type {KeyboardMonitor} from '../../shared/platform';

export function createKeyboardMonitor(): KeyboardMonitor {
  const topEdgeStore = createStore<number | null>(() => null);

  function updateTopEdge(event: KeyboardEvent, topEdge: number | null) {
    if (topEdge === topEdgeStore.getState()) return;
    Keyboard.scheduleLayoutAnimation(event);
    topEdgeStore.setState(topEdge);
  }

  // Only iOS reports a change before its animation.
  const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
  // With "Prefer Cross-Fade Transitions", iOS reports screenY=0 for a keyboard that is leaving.
  Keyboard.addListener(`keyboard${phase}Show`, event =>
    updateTopEdge(event, event.endCoordinates.screenY || null),
  );
  Keyboard.addListener(`keyboard${phase}Hide`, event => updateTopEdge(event, null));

  return {getTopEdge: topEdgeStore.getState, subscribe: topEdgeStore.subscribe};
}
