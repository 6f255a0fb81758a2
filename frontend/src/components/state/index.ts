export { DiscardGuard } from './DiscardGuard';
export { EmptyState } from './EmptyState';
export { ErrorNotice, ErrorState } from './ErrorState';
export { FormFailure } from './FormFailure';
export { LoadingState } from './LoadingState';
export { OfflineBanner } from './OfflineBanner';
export { PermissionNotice } from './PermissionNotice';
export { QueryStates } from './QueryStates';
