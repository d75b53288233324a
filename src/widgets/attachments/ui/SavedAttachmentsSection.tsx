import {useAttachments, type DraftAttachment} from '../../../entities/attachment';
import {removeAttachment} from '../../../features/attach-file';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';
import {AttachmentGallery} from './AttachmentGallery';
import {LoadFailure} from './LoadFailure';

/** A saved reminder's attachments. A removal takes effect at once. */
export function SavedAttachmentsSection({reminderId}: {reminderId: string}) {
  const services = useServices();
  const {showError} = useMessages();
  const query = useAttachments(reminderId);

  function handleRemove(attachment: DraftAttachment) {
    removeAttachment(services, attachment).catch(error => {
      logError('removeAttachment', error);
      showError(strings.attachments.removal.failed);
    });
  }

  if (query.isLoadingError) return <LoadFailure onRetry={() => void query.refetch()} />;
  if (!query.data?.length) return null;
  return <AttachmentGallery attachments={query.data} onRemove={handleRemove} />;
}
