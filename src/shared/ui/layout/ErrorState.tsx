import {strings} from '../../locale';
import {EmptyState} from './EmptyState';

export interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => unknown;
}

/** Replaces content that failed to load. */
export function ErrorState({title, message, onRetry}: ErrorStateProps) {
  const action = {label: strings.common.retry, onPress: () => void onRetry()};
  return <EmptyState icon="warning" title={title} message={message} action={action} />;
}
