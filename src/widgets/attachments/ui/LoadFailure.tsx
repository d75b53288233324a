import {strings} from '../../../shared/locale';
import {InlineError, SectionHeading} from '../../../shared/ui';

export function LoadFailure({onRetry}: {onRetry: () => void}) {
  return (
    <>
      <SectionHeading title={strings.attachments.heading} />
      <InlineError
        message={strings.attachments.loadFailed}
        action={{label: strings.common.retry, onPress: onRetry}}
      />
    </>
  );
}
