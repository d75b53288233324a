import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../../shared/services';
import {findReminder} from '../api/reminderRepository';

/** `data` is null for a reminder that is deleted or no longer accessible. */
export function useReminder(reminderId: string) {
  const {database} = useServices();
  return useQuery({
    queryKey: ['reminder', reminderId],
    queryFn: async () => {
      const reminder = await findReminder(database, reminderId);
      return reminder?.isAccessible && reminder.state !== 'deleted' ? reminder : null;
    },
    // A closing screen keeps its content, and a cached row never seeds a later screen.
    subscribed: useIsFocused(),
    gcTime: 0,
  });
}
