import {useIsFocused} from '@react-navigation/native';
import {useWindowQuery, type WindowRequest} from '../../../shared/paging';
import {useServices} from '../../../shared/services';
import type {ActiveReminder} from '../api/activeListQueries';
import {readActiveWindow} from './readActiveWindow';

export function useActiveList(terms: readonly string[]) {
  const services = useServices();
  const isFocused = useIsFocused();
  return useWindowQuery({
    name: 'active-list',
    criteria: terms,
    readWindow: (request: WindowRequest<ActiveReminder>) =>
      readActiveWindow(services, terms, request),
    isEnabled: () => isFocused,
  });
}
