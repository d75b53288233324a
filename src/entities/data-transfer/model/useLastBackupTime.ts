import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../../shared/services';
import {readLastBackupTime} from '../api/lastBackupTime';

/** Null before the first backup, and undefined until it has been read. */
export function useLastBackupTime(): number | null | undefined {
  const {database} = useServices();
  return useQuery({queryKey: ['lastBackupTime'], queryFn: () => readLastBackupTime(database)}).data;
}
