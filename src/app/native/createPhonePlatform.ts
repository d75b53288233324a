import {Platform} from 'react-native';
import {systemClock, type AppPlatform} from '../../shared/platform';
import {archiver} from './archiver';
import {createBackgroundTasks} from './backgroundTasks';
import {createCredentialStore} from './credentialStore';
import {AndroidDatePicker} from './date-picker/AndroidDatePicker';
import {IosDatePicker} from './date-picker/IosDatePicker';
import {filePicker, saveDialog} from './documentDialogs';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {createKeyboardMonitor} from './keyboardMonitor';
import {createKeyValueStore} from './keyValueStore';
import {MediaPlayer} from './MediaPlayer';
import {VideoThumbnail} from './VideoThumbnail';
import {createNetworkMonitor} from './networkMonitor';
import {createNotificationScheduler} from './notifications/notificationScheduler';
import {photoPicker} from './photoPicker';
import {regionalSettingsProvider} from './regionalSettingsProvider';
import {sqlDriver} from './sqlDriver';
import {createSystemAppearance} from './systemAppearance';

export function createPhonePlatform(): AppPlatform {
  const keyValueStore = createKeyValueStore();
  return {
    archiver,
    backgroundTasks: createBackgroundTasks(),
    clock: systemClock,
    credentialStore: createCredentialStore(keyValueStore),
    filePicker,
    fileStore,
    haptics,
    keyboardMonitor: createKeyboardMonitor(),
    keyValueStore,
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler(keyValueStore),
    photoPicker,
    regionalSettingsProvider,
    saveDialog,
    sqlDriver,
    systemAppearance: createSystemAppearance(),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    MediaPlayer,
    VideoThumbnail,
  };
}
