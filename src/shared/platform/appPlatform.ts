import type {ComponentType} from 'react';
import type {Archiver, FilePicker, FileStore, PhotoPicker, SaveDialog} from './files';
import type {DatePickerProps, MediaPlayerProps, VideoThumbnailProps} from './nativeViews';
import type {NotificationScheduler} from './notificationScheduler';
import type {SqlDriver} from './sqlDriver';
import type {CredentialStore, KeyValueStore} from './storage';
import type {
  BackgroundTasks,
  Clock,
  Haptics,
  KeyboardMonitor,
  NetworkMonitor,
  RegionalSettingsProvider,
  SystemAppearance,
} from './system';

/** Everything that only a phone has. Each entry point builds one and passes it to the app. */
export interface AppPlatform {
  archiver: Archiver;
  backgroundTasks: BackgroundTasks;
  clock: Clock;
  credentialStore: CredentialStore;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  keyboardMonitor: KeyboardMonitor;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  regionalSettingsProvider: RegionalSettingsProvider;
  saveDialog: SaveDialog;
  sqlDriver: SqlDriver;
  systemAppearance: SystemAppearance;
  DatePicker: ComponentType<DatePickerProps>;
  MediaPlayer: ComponentType<MediaPlayerProps>;
  VideoThumbnail: ComponentType<VideoThumbnailProps>;
}
