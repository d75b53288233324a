import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../../shared/services';
import {listAttachments} from '../api/attachmentRepository';

/** `reminderId` is undefined for a reminder that has not been saved yet. */
export function useAttachments(reminderId: string | undefined) {
  const {database} = useServices();
  return useQuery({
    queryKey: ['attachments', reminderId],
    queryFn: () => (reminderId === undefined ? [] : listAttachments(database, reminderId)),
    gcTime: 0,
  });
}
