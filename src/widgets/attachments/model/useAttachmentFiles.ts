import {useQueries} from '@tanstack/react-query';
import {useState} from 'react';
import type {DraftAttachment} from '../../../entities/attachment';
import type {FileStore, StoragePath} from '../../../shared/platform';
import {useServices} from '../../../shared/services';

export interface AttachmentFile extends DraftAttachment {
  /** Null until the file has been found. */
  uri: string | null;
  problem: 'missing' | 'unreadable' | null;
}

async function findFileUri(fileStore: FileStore, path: StoragePath): Promise<string | null> {
  return (await fileStore.getFileSize(path)) === null ? null : fileStore.resolveUri(path);
}

/** Looks up each attachment's file. `markUnreadable` records that a decoder has refused one. */
export function useAttachmentFiles(attachments: readonly DraftAttachment[]) {
  const {fileStore} = useServices().platform;
  const [unreadableIds, setUnreadableIds] = useState<string[]>([]);
  const queries = useQueries({
    queries: attachments.map(({localUri}) => ({
      queryKey: ['attachmentUri', localUri],
      queryFn: () => findFileUri(fileStore, localUri),
    })),
  });

  const files = attachments.map((attachment, index): AttachmentFile => {
    const uri = queries[index]?.data;
    if (uri === null) return {...attachment, uri, problem: 'missing'};
    const isUnreadable = queries[index]?.isLoadingError || unreadableIds.includes(attachment.id);
    return {...attachment, uri: uri ?? null, problem: isUnreadable ? 'unreadable' : null};
  });

  return {files, markUnreadable: (id: string) => setUnreadableIds(ids => [...ids, id])};
}
