import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useAttachments, type Attachment, type DraftAttachment} from '../../../entities/attachment';
import {logError} from '../../../shared/lib';
import {useServices, type AppServices} from '../../../shared/services';
import {discardDraftAttachment} from './deleteAttachments';
import {importAttachment, pickAttachmentFile, type AttachmentSource} from './importAttachment';
import {describeImportFailure, type ImportFailure} from './importFailure';

export interface DraftAttachmentsState {
  savedQuery: UseQueryResult<Attachment[]>;
  /** What the reminder will have once it is saved. */
  attachments: DraftAttachment[];
  addedAttachments: DraftAttachment[];
  removedAttachments: Attachment[];
  hasChanges: boolean;
  /** True from opening a picker until its file is copied or refused. */
  isImporting: boolean;
  failure: ImportFailure | null;
  addAttachment: (source: AttachmentSource) => Promise<void>;
  removeAttachment: (attachment: DraftAttachment) => void;
}

/** A file that fails to delete here is an orphan for the next start. */
function discardFile(services: AppServices, attachment: DraftAttachment): void {
  discardDraftAttachment(services, attachment).catch(error =>
    logError('discardDraftAttachment', error),
  );
}

/** Holds an editor's attachment changes. Copies that were not saved are deleted on unmount. */
export function useDraftAttachments(reminderId: string | undefined): DraftAttachmentsState {
  const services = useServices();
  const savedQuery = useAttachments(reminderId);
  const savedAttachments = savedQuery.data ?? [];
  const [addedAttachments, setAddedAttachments] = useState<DraftAttachment[]>([]);
  const [removedAttachments, setRemovedAttachments] = useState<Attachment[]>([]);
  const [isImporting, setIsImporting] = useState(false);
  const [failure, setFailure] = useState<ImportFailure | null>(null);
  /** Every file copied while mounted. Null after the unmount. */
  const copiedFiles = useRef<DraftAttachment[] | null>(null);

  useEffect(() => {
    const files: DraftAttachment[] = [];
    copiedFiles.current = files;
    return () => {
      copiedFiles.current = null;
      files.forEach(file => discardFile(services, file));
    };
  }, [services]);

  async function addAttachment(source: AttachmentSource) {
    setFailure(null);
    setIsImporting(true);
    try {
      const file = await pickAttachmentFile(services.platform, source);
      if (file === null) return;
      const attachment = await importAttachment(services, file, source);
      if (copiedFiles.current === null) return discardFile(services, attachment);
      copiedFiles.current.push(attachment);
      setAddedAttachments(attachments => [...attachments, attachment]);
    } catch (error) {
      setFailure(describeImportFailure(error));
    } finally {
      setIsImporting(false);
    }
  }

  function removeAttachment(attachment: DraftAttachment) {
    setFailure(null);
    const savedAttachment = savedAttachments.find(({id}) => id === attachment.id);
    if (savedAttachment) {
      setRemovedAttachments(attachments => [...attachments, savedAttachment]);
    } else {
      setAddedAttachments(attachments => attachments.filter(({id}) => id !== attachment.id));
      discardFile(services, attachment);
    }
  }

  const changedIds = new Set([...addedAttachments, ...removedAttachments].map(({id}) => id));
  return {
    savedQuery,
    attachments: [...savedAttachments.filter(({id}) => !changedIds.has(id)), ...addedAttachments],
    addedAttachments,
    removedAttachments,
    hasChanges: changedIds.size > 0,
    isImporting,
    failure,
    addAttachment,
    removeAttachment,
  };
}
