import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ActiveListPage} from '../../pages/active-list';
import {HistoryPage} from '../../pages/history';
import {SettingsPage} from '../../pages/settings';
import {StatisticsPage} from '../../pages/statistics';
import {strings} from '../../shared/locale';
import {AppTabBar} from '../../shared/ui';

const TABS = [
  {route: 'Active', label: strings.app.tabs.active, icon: 'tabActive'},
  {route: 'History', label: strings.app.tabs.history, icon: 'tabHistory'},
  {route: 'Statistics', label: strings.app.tabs.statistics, icon: 'tabStatistics'},
  {route: 'Settings', label: strings.app.tabs.settings, icon: 'tabSettings'},
] as const;

function renderTabBar({state, navigation}: BottomTabBarProps) {
  const tabs = TABS.map(({route, label, icon}, index) => ({
    label,
    icon,
    isSelected: state.index === index,
    onPress() {
      navigation.emit({
        type: 'tabPress',
        target: state.routes[index]?.key,
        canPreventDefault: true,
      });
      navigation.navigate(route);
    },
  }));
  return <AppTabBar tabs={tabs} />;
}

export const appTabs = createBottomTabNavigator({
  tabBar: renderTabBar,
  screenOptions: {headerShown: false},
  screens: {
    Active: ActiveListPage,
    History: HistoryPage,
    Statistics: StatisticsPage,
    Settings: SettingsPage,
  },
});
