export {deleteOrphanFiles, removeAttachment} from './model/deleteAttachments';
export type {AttachmentSource} from './model/importAttachment';
export {useDraftAttachments, type DraftAttachmentsState} from './model/useDraftAttachments';
