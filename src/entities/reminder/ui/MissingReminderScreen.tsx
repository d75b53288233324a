import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {strings} from '../../../shared/locale';
import {EmptyState, ErrorState, ScreenContainer, ScreenHeader} from '../../../shared/ui';
import type {Reminder} from '../model/reminder';

interface MissingReminderScreenProps {
  query: UseQueryResult<Reminder | null>;
  presentation?: 'stack' | 'modal';
}

/** The loading, failed and deleted states of a screen that shows one reminder. */
export function MissingReminderScreen({query, presentation}: MissingReminderScreenProps) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  const {missing, loadFailed} = strings.reminder;
  return (
    <ScreenContainer presentation={presentation} header={<ScreenHeader onBack={goBack} />}>
      {query.isError && <ErrorState {...loadFailed} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState icon="bin" {...missing} action={{label: missing.action, onPress: goBack}} />
      )}
    </ScreenContainer>
  );
}
