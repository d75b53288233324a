import {useNavigation} from '@react-navigation/native';
import {useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {OptionRow, SectionHeading} from '../../../shared/ui';
import {useFailedReminders} from '../api/connectionQueries';

export function FailedReminderList() {
  const navigation = useNavigation();
  const {errorCount} = useSyncStatus();
  const {data: reminders = []} = useFailedReminders();
  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeading isDanger title={strings.sync.tags.error} count={errorCount} />
      {reminders.map(({id, title}) => (
        <OptionRow
          key={id}
          title={title}
          hasChevron
          onPress={() => navigation.navigate('ReminderDetail', {reminderId: id})}
        />
      ))}
    </>
  );
}
