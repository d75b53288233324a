import type {FakeKeyboardMonitor} from '../../fakes/fakeSystem';

/** react-native-web sets `dir` on each TextInput. */
const TEXT_INPUT_SELECTOR = ':is(input, textarea)[dir]';

/** Returns the height of an iPhone's keyboard with its suggestion bar, for this window. */
function getKeyboardHeight(): number {
  return innerHeight < 700 ? 260 : 336;
}

/**
 * Covers the bottom of the window while a text field has focus, and reports that to `monitor`.
 * It has no keys, and it neither resizes the window nor scrolls. It starts disabled.
 */
export function installStandInKeyboard(monitor: FakeKeyboardMonitor) {
  const element = document.body.appendChild(document.createElement('div'));
  element.className = 'keyboard';
  element.hidden = true;
  let frameId = 0;

  function setVisible(isVisible: boolean) {
    element.hidden = !isVisible;
    element.style.height = `${getKeyboardHeight()}px`;
    monitor.setTopEdge(isVisible ? innerHeight - getKeyboardHeight() : null);
  }

  // Polls, because a field that is removed or hidden loses focus without an event.
  function trackFocus() {
    setVisible(document.activeElement?.matches(TEXT_INPUT_SELECTOR) ?? false);
    frameId = requestAnimationFrame(trackFocus);
  }

  // On a phone, pressing a control leaves the focus in the text field.
  document.addEventListener('mousedown', event => {
    const target = event.target as Element;
    const isControl = target.closest('.keyboard, [tabindex="0"]') !== null;
    if (!element.hidden && isControl && !target.matches(TEXT_INPUT_SELECTOR))
      event.preventDefault();
  });

  return {
    setEnabled(isEnabled: boolean) {
      cancelAnimationFrame(frameId);
      if (isEnabled) trackFocus();
      else setVisible(false);
    },
  };
}
