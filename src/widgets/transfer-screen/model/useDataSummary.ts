import {useQuery} from '@tanstack/react-query';
import {readDataSummary, type DataSummary} from '../../../features/backup-data';
import {useServices} from '../../../shared/services';

export function useDataSummary() {
  const {database} = useServices();
  return useQuery({queryKey: ['dataSummary'], queryFn: () => readDataSummary(database)});
}

export function isDataEmpty({activeCount, doneCount, completionCount}: DataSummary): boolean {
  return activeCount + doneCount + completionCount === 0;
}
