import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AlertCheckPage} from '../../pages/alert-check';
import {ReminderDetailPage} from '../../pages/reminder-detail';
import {ReminderEditorPage} from '../../pages/reminder-editor';
import {ServerConnectionPage} from '../../pages/server-connection';
import {AboutPage, ThemePage} from '../../pages/settings';
import {appTabs} from './appTabs';

export const appStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screens: {
    Tabs: appTabs,
    AlertCheck: AlertCheckPage,
    ServerConnection: ServerConnectionPage,
    Theme: ThemePage,
    About: AboutPage,
    ReminderDetail: ReminderDetailPage,
    ReminderEditor: {screen: ReminderEditorPage, options: {presentation: 'modal'}},
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends StaticParamList<typeof appStack> {}
  }
}
