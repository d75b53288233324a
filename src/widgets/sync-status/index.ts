export {MassDeletionBanner} from './ui/MassDeletionBanner';
export {SignInBanner} from './ui/SignInBanner';
export {SyncIndicator} from './ui/SyncIndicator';
export {SyncRefreshControl} from './ui/SyncRefreshControl';
