import {View} from 'react-native';

/** Replaces a date picker, a player or a thumbnail. The Chromium tests operate those. */
export function FakeNativeView() {
  return <View />;
}
