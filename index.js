// Hermes has no crypto.getRandomValues, and uuid needs it.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App, createAppRuntime} from './src/app';
import {createPhonePlatform} from './src/app/native/createPhonePlatform';

// Created at module level, because a notification action or a background fetch runs this file
// without mounting a component.
const runtime = createAppRuntime(createPhonePlatform());

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
