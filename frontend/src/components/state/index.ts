export { DiscardGuard } from './DiscardGuard';
export { EmptyView } from './EmptyView';
export { ErrorNotice, FailureView } from './FailureView';
export { FormFailure } from './FormFailure';
export { LoadingView } from './LoadingView';
export { OfflineBanner } from './OfflineBanner';
export { PermissionNotice } from './PermissionNotice';
export { QueryStates } from './QueryStates';
export { RetryButton } from './RetryButton';
