export {SyncSettingsSection} from './ui/SyncSettingsSection';
