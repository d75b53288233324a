export {DraftAttachmentsSection} from './ui/DraftAttachmentsSection';
export {SavedAttachmentsSection} from './ui/SavedAttachmentsSection';
