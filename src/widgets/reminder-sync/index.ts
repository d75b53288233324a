export {ChangeFailureBanner} from './ui/ChangeFailureBanner';
export {ConflictTexts} from './ui/ConflictTexts';
export {ProjectRow} from './ui/ProjectRow';
export {SyncTag} from './ui/SyncTag';
