function setVisibilityState(value: DocumentVisibilityState) {
  Object.defineProperty(document, 'visibilityState', {value, configurable: true});
  document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  Reflect.deleteProperty(document, 'visibilityState');
}

/** Makes AppState report `background` and then `active`, as after a visit to another app. */
export function returnToForeground(): void {
  setVisibilityState('hidden');
  setVisibilityState('visible');
}
