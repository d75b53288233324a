import {useNavigation} from '@react-navigation/native';
import {strings} from '../../../shared/locale';
import {EmptyState} from '../../../shared/ui';
import type {HistoryCriteria} from '../model/historyEntry';

const text = strings.history;

interface HistoryEmptyStateProps {
  criteria: HistoryCriteria;
  onClearSearch: () => void;
  onShowAll: () => void;
}

export function HistoryEmptyState({
  criteria: {terms, filter},
  onClearSearch,
  onShowAll,
}: HistoryEmptyStateProps) {
  const navigation = useNavigation();
  const showAll = {label: text.noResults.showAll, onPress: onShowAll};

  if (terms.length > 0) {
    const isFiltered = filter !== 'all';
    return (
      <EmptyState
        icon="noResults"
        title={text.noResults.title}
        message={
          isFiltered ? text.noResults.filteredMessage(text.filters[filter]) : text.noResults.message
        }
        action={isFiltered ? showAll : {label: text.noResults.clearSearch, onPress: onClearSearch}}
      />
    );
  }
  if (filter !== 'all')
    return <EmptyState icon="clock" {...text.emptyFilter[filter]} action={showAll} />;
  return (
    <EmptyState
      icon="tabHistory"
      title={text.empty.title}
      message={text.empty.message}
      action={{
        label: text.empty.action,
        onPress: () => navigation.navigate('Tabs', {screen: 'Active'}),
      }}
    />
  );
}
