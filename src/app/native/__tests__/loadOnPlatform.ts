/** Returns a fresh react-native module that reports `os`, for libraries that read it on import. */
export function loadOnPlatform(os: 'android' | 'ios', androidApiLevel = 35) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: {value: os, configurable: true},
    Version: {value: os === 'android' ? androidApiLevel : '18.0', configurable: true},
  });
  return reactNative;
}
