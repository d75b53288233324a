import {useIsFocused} from '@react-navigation/native';
import {useWindowQuery, type WindowRequest} from '../../../shared/paging';
import {useServices} from '../../../shared/services';
import {isHistoryEmpty, type HistoryCriteria, type HistoryEntry} from './historyEntry';
import {readHistoryWindow} from './readHistoryWindow';

export function useHistory(criteria: HistoryCriteria) {
  const services = useServices();
  const isFocused = useIsFocused();
  return useWindowQuery({
    name: 'history',
    criteria,
    readWindow: (request: WindowRequest<HistoryEntry>) =>
      readHistoryWindow(services, criteria, request),
    // An empty tab follows changes while hidden, so that it never opens on a stale empty state.
    isEnabled: data => isFocused || (!!data && isHistoryEmpty(data)),
  });
}
