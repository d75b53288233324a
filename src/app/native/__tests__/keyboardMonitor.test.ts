import {loadOnPlatform} from './loadOnPlatform';

function createMonitor(os) {
  const {DeviceEventEmitter} = loadOnPlatform(os);
  const {createKeyboardMonitor} = jest.requireActual('../keyboardMonitor');
  const emitEvent = (name, screenY) => DeviceEventEmitter.emit(name, {endCoordinates: {screenY}});
  return {monitor: createKeyboardMonitor(), emitEvent};
}

describe.each([
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
])('on %s', (os, showEvent, hideEvent) => {
  it(`reports the top edge after ${showEvent}`, () => {
    const {monitor, emitEvent} = createMonitor(os);

    emitEvent(showEvent, 508);

    expect(monitor.getTopEdge()).toBe(508);
  });

  it(`reports no edge after ${hideEvent}`, () => {
    const {monitor, emitEvent} = createMonitor(os);
    emitEvent(showEvent, 508);

    emitEvent(hideEvent, 844);

    expect(monitor.getTopEdge()).toBeNull();
  });
});

it('treats screenY=0 from an iOS cross-fade as a hidden keyboard', () => {
  const {monitor, emitEvent} = createMonitor('ios');

  emitEvent('keyboardWillShow', 0);

  expect(monitor.getTopEdge()).toBeNull();
});
