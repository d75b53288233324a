import {loadOnPlatform} from './loadOnPlatform';

it.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])("plays %s as %s, within the system's haptics setting", (effect, expectedType) => {
  const trigger = jest.fn();
  loadOnPlatform('android').NativeModules.RNHapticFeedback = {trigger};

  jest.requireActual('../haptics').haptics.trigger(effect);

  expect(trigger).toHaveBeenCalledWith(
    expectedType,
    expect.objectContaining({ignoreAndroidSystemSettings: false}),
  );
});
