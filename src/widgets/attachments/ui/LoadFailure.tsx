import {StyleSheet} from 'react-native';
import {strings} from '../../../shared/locale';
import {AppButton, InlineError, SectionHeading} from '../../../shared/ui';

export function LoadFailure({onRetry}: {onRetry: () => void}) {
  return (
    <>
      <SectionHeading title={strings.attachments.heading} />
      <InlineError message={strings.attachments.loadFailed} />
      <AppButton
        variant="link"
        label={strings.common.retry}
        onPress={onRetry}
        style={styles.retry}
      />
    </>
  );
}

const styles = StyleSheet.create({
  retry: {alignSelf: 'flex-start'},
});
