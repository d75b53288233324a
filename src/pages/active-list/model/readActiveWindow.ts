import {readListWindow, type WindowRequest} from '../../../shared/paging';
import type {AppServices} from '../../../shared/services';
import {createActiveSource, type ActiveReminder} from '../api/activeListQueries';
import {getGroupBoundaries} from './dueGroups';

export function readActiveWindow(
  services: AppServices,
  terms: readonly string[],
  request: WindowRequest<ActiveReminder>,
) {
  const boundaries = getGroupBoundaries(services.getTimeContext());
  return readListWindow(createActiveSource(services.database, terms, boundaries), request);
}
