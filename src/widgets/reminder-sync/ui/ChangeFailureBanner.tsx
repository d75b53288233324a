import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useChangeFailureMessage} from '../../../entities/reminder';
import type {OperationFailure} from '../../../entities/sync-operation';
import {
  useReminderSyncDetails,
  useSyncEngine,
  useIsServerConnected,
} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {Banner, ConfirmDialog} from '../../../shared/ui';

const text = strings.sync.changeFailure;

/** Says why the server has not taken a reminder's change, and offers Retry and Discard change. */
export function ChangeFailureBanner({reminderId}: {reminderId: string}) {
  const engine = useSyncEngine();
  const isConnected = useIsServerConnected();
  const detailsQuery = useReminderSyncDetails(reminderId);
  const showFailure = useChangeFailureMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const failure = detailsQuery.data?.failure;

  if (!isConnected) return null;
  if (detailsQuery.isError) {
    const actions = [{label: strings.common.retry, onPress: () => void detailsQuery.refetch()}];
    return (
      <Banner
        icon="warning"
        title={strings.sync.detailsFailed}
        actions={actions}
        style={styles.banner}
      />
    );
  }
  if (!failure) return null;

  function discardChange() {
    setIsConfirming(false);
    engine.discardChange(reminderId).catch(showFailure);
  }

  return (
    <>
      <Banner
        isDanger
        icon="cloudError"
        title={text.titles[failure.operation]}
        message={describeFailure(failure)}
        actions={[
          {
            label: strings.common.retry,
            onPress: () => void engine.retryChange(reminderId).catch(showFailure),
          },
          {label: text.discard, onPress: () => setIsConfirming(true)},
        ]}
        style={styles.banner}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title={text.discardTitle}
        message={text.discardMessages[failure.operation]}
        confirmLabel={text.discardConfirm}
        onConfirm={discardChange}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function describeFailure({kind, serverMessage}: OperationFailure): string {
  const reasons: Partial<Record<OperationFailure['kind'], string>> = text.reasons;
  return reasons[kind] ?? (serverMessage ? text.serverReason(serverMessage) : text.reasons.other);
}

const styles = StyleSheet.create({banner: {marginVertical: spacing.sm}});
