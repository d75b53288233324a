import {useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {useChangeFailureMessage} from '../../../entities/reminder';
import {useSyncEngine, useSyncStatus, type MassDeletionAnswer} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {Banner, ConfirmDialog} from '../../../shared/ui';

const text = strings.sync.massDeletion;

/** Asks what to do when most tasks have disappeared from the server at once. */
export function MassDeletionBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const engine = useSyncEngine();
  const {missingCount} = useSyncStatus();
  const showFailure = useChangeFailureMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  if (missingCount === 0) return null;

  function sendAnswer(answer: MassDeletionAnswer) {
    setIsConfirming(false);
    engine.answerMassDeletion(answer).catch(showFailure);
  }

  return (
    <>
      <Banner
        icon="cloudError"
        title={text.title(missingCount)}
        message={text.message}
        actions={[
          {label: text.keep, onPress: () => sendAnswer('keep')},
          {label: text.delete, onPress: () => setIsConfirming(true)},
        ]}
        style={style}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title={text.confirmTitle(missingCount)}
        message={text.confirmMessage}
        confirmLabel={strings.common.delete}
        onConfirm={() => sendAnswer('delete')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
