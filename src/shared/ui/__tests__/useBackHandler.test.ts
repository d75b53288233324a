import {NavigationContext} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {createElement} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useBackHandler} from '..';

afterEach(() => jest.restoreAllMocks());

/** Returns whether a press of Back reaches the hook's callback. */
function pressBack({isEnabled, isFocused}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = {isFocused: () => isFocused, addListener: () => () => {}};
  const onBack = jest.fn();
  renderHook(() => useBackHandler(isEnabled, onBack), {
    wrapper: ({children}) => createElement(NavigationContext, {value: navigation}, children),
  });
  addEventListener.mock.calls.forEach(([, listener]) => listener());
  return onBack.mock.calls.length > 0;
}

it('handles Back on the focused screen', () => {
  expect(pressBack({isEnabled: true, isFocused: true})).toBe(true);
});

it('leaves Back to the navigator on a screen that is not focused', () => {
  expect(pressBack({isEnabled: true, isFocused: false})).toBe(false);
});

it('leaves Back to the navigator while disabled', () => {
  expect(pressBack({isEnabled: false, isFocused: true})).toBe(false);
});
