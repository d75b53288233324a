export * from './api/attachmentFiles';
export * from './api/attachmentRepository';
export * from './model/attachment';
export * from './model/useAttachments';
