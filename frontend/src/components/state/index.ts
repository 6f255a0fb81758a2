export { EmptyState } from './EmptyState';
export { ErrorNotice, ErrorState } from './ErrorState';
export { LoadingState } from './LoadingState';
export { OfflineBanner } from './OfflineBanner';
export { PermissionNotice } from './PermissionNotice';
export { QueryStates } from './QueryStates';
