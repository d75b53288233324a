export {AboutPage} from './ui/AboutPage';
export {SettingsPage} from './ui/SettingsPage';
export {ThemePage} from './ui/ThemePage';
