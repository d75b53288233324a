import {useNavigation} from '@react-navigation/native';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {AppButton} from '../../../shared/ui';
import type {RangeCounts} from '../model/statistics';

/** Without a grace period, Done just after an alert is late. Shows when most completions are. */
export function GraceSettingLink({counts}: {counts: RangeCounts}) {
  const navigation = useNavigation();
  const {onTimeGraceMinutes} = useSettings();
  const isMostlyLate = counts.onTimeCount < counts.completedCount / 2;
  if (onTimeGraceMinutes > 0 || !isMostlyLate) return null;
  return (
    <AppButton
      variant="link"
      label={strings.statistics.split.changeGrace}
      onPress={() => navigation.navigate('Tabs', {screen: 'Settings'})}
    />
  );
}
