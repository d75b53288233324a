import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {Suspense, type ReactElement} from 'react';
import {AlertCheckPage} from '../../pages/alert-check';
import {BackupPage} from '../../pages/backup';
import {ReminderDetailPage} from '../../pages/reminder-detail';
import {ReminderEditorPage} from '../../pages/reminder-editor';
import {RestorePage} from '../../pages/restore';
import {ServerConnectionPage} from '../../pages/server-connection';
import {AboutPage, ThemePage} from '../../pages/settings';
import {appTabs} from './appTabs';

function renderLazyScreen({children}: {children: ReactElement}) {
  return <Suspense>{children}</Suspense>;
}

export const appStack = createNativeStackNavigator({
  screenOptions: {headerShown: false},
  screens: {
    Tabs: appTabs,
    AlertCheck: AlertCheckPage,
    ServerConnection: ServerConnectionPage,
    Theme: ThemePage,
    About: AboutPage,
    Backup: {screen: BackupPage, layout: renderLazyScreen},
    Restore: {screen: RestorePage, layout: renderLazyScreen},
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
