import {Appearance, AppState} from 'react-native';
import {createSystemAppearance} from '../systemAppearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies %s as %s', (scheme, expected) => {
  createSystemAppearance().setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('applies the scheme again when the app becomes active', () => {
  createSystemAppearance().setColorScheme('dark');
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  setColorScheme.mockClear();

  onAppStateChange('active');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
