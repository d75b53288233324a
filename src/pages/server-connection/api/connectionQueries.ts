import {useQuery} from '@tanstack/react-query';
import {selectReminders} from '../../../entities/reminder';
import {readProjects} from '../../../features/sync-tasks';
import {useServices} from '../../../shared/services';

const MAX_FAILED_REMINDER_COUNT = 20;

/** Returns the first reminders with an error badge. Done ones have no row in the Active list. */
export function useFailedReminders() {
  const {database} = useServices();
  return useQuery({
    queryKey: ['failedReminders'],
    queryFn: () =>
      selectReminders(
        database,
        `WHERE id IN (SELECT reminder_id FROM sync_operations WHERE last_error IS NOT NULL)
         AND sync_state = 'error' AND state <> 'deleted' AND is_accessible = 1
         LIMIT ${MAX_FAILED_REMINDER_COUNT}`,
      ),
  });
}

/** Returns the projects that accepted new tasks at the last sync. */
export function useWritableProjects() {
  const {database} = useServices();
  return useQuery({
    queryKey: ['writableProjects'],
    queryFn: async () =>
      [...(await readProjects(database)).values()].filter(
        project => !project.isArchived && !project.isReadOnly,
      ),
  });
}
