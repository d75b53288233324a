import {strings} from '../../shared/locale';
import {EmptyState, ScreenContainer} from '../../shared/ui';

interface FatalErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FatalErrorScreen({title, message, onRetry}: FatalErrorScreenProps) {
  return (
    <ScreenContainer>
      <EmptyState
        icon="warning"
        title={title}
        message={message}
        action={{label: strings.common.retry, onPress: onRetry}}
      />
    </ScreenContainer>
  );
}
