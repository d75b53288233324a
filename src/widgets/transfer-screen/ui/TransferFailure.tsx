import {StyleSheet, View} from 'react-native';
import type {TransferRefusal} from '../../../entities/data-transfer';
import {strings} from '../../../shared/locale';
import {EmptyState} from '../../../shared/ui';

interface TransferFailureProps {
  refusal: TransferRefusal | null;
  /** Shown when `refusal` is null. */
  fallbackText: {title: string; message: string};
  action: {label: string; onPress: () => void};
}

function describeRefusal(refusal: TransferRefusal): {title: string; message: string} {
  const {failures} = strings.backup;
  switch (refusal.reason) {
    case 'noTodos':
      return failures.noTodos(refusal.eventCount);
    case 'insufficientSpace':
      return failures.insufficientSpace(refusal.missingBytes);
    default:
      return failures[refusal.reason];
  }
}

export function TransferFailure({refusal, fallbackText, action}: TransferFailureProps) {
  const isAboutFile = refusal !== null && refusal.reason !== 'insufficientSpace';
  return (
    <View role="alert" style={styles.container}>
      <EmptyState
        icon={isAboutFile ? 'fileError' : 'warning'}
        {...(refusal ? describeRefusal(refusal) : fallbackText)}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
